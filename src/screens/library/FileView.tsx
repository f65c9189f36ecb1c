import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { viewerFor } from '../../../domain/media';
import { Blank } from '../../components/Blank';
import { Button, IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { MAX_ZOOM } from '../../services/viewer';
import { colours, radii, shadows, space, tones } from '../../theme';
import { PictureView } from './PictureView';

const ZOOM_STEP = 0.5;

interface Props {
  uri: string;
  label: string;
  mimeType: string;
  onShare(): unknown;
}

/** A PDF or a picture, with zoom buttons that work in gloves. Any other file is handed to another app. */
export function FileView({ uri, label, mimeType, onShare }: Props) {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const [zoom, setZoom] = useState(1);
  const [place, setPlace] = useState<{ page: number; pages: number }>();
  const [unreadable, setUnreadable] = useState(false);
  const viewer = viewerFor(mimeType);

  if (!viewer || unreadable) {
    const cause = unreadable ? 'unreadable' : 'otherType';
    return (
      <Blank
        icon="document-outline"
        tone={unreadable ? 'warning' : 'neutral'}
        title={t(`library.viewer.${cause}Title`)}
        text={t(`library.viewer.${cause}Text`)}
      >
        <Button icon="open-outline" label={t('library.viewer.openElsewhere')} onPress={onShare} />
      </Blank>
    );
  }
  const shown = { uri, label, zoom, onError: () => setUnreadable(true) };
  return (
    <View style={styles.desk}>
      {viewer === 'pdf' ? (
        <PdfView {...shown} onPage={(page, pages) => setPlace({ page, pages })} />
      ) : (
        <PictureView {...shown} />
      )}
      <Row gap="xs" style={styles.controls}>
        <IconButton
          icon="remove"
          label={t('library.viewer.zoomOut')}
          disabled={zoom <= 1}
          onPress={() => setZoom(zoom - ZOOM_STEP)}
        />
        {viewer === 'pdf' && <Text kind="label">{place ? t('library.viewer.page', place) : t('common.loading')}</Text>}
        <IconButton
          icon="add"
          label={t('library.viewer.zoomIn')}
          disabled={zoom >= MAX_ZOOM}
          onPress={() => setZoom(zoom + ZOOM_STEP)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, backgroundColor: tones.neutral.tint },
  controls: {
    position: 'absolute',
    bottom: space.lg,
    alignSelf: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
    ...shadows.mid,
  },
});
