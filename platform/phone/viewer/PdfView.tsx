import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { MAX_ZOOM, type PdfViewProps } from '../../../src/services/viewer';
import { tones } from '../../../src/theme';

const FIT_WIDTH = 0;

export function PdfView({ uri, zoom, onPage, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      scale={zoom}
      maxScale={MAX_ZOOM}
      trustAllCerts={false}
      onLoadComplete={(pages) => onPage(1, pages)}
      onPageChanged={onPage}
      onError={onError}
      style={styles.pages}
    />
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: tones.neutral.tint } });
