import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Paper } from '../../../domain/library';
import { Blank, Busy } from '../../components/Blank';
import { Button, IconButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { ProgressBar } from '../../components/ProgressBar';
import { useServices } from '../../hooks/useServices';
import { explain } from '../../i18n/explain';
import { space } from '../../theme';
import { FileView } from './FileView';
import { usePaperFile } from './usePaperFile';

interface Props {
  paper: Paper;
  title: string;
  subtitle: string;
  fileName: string;
  mimeType: string;
  actions?: ReactNode;
}

/** The screen that shows a label, a safety data sheet or a farm document. */
export function PaperPage({ paper, title, subtitle, fileName, mimeType, actions }: Props) {
  const { t } = useTranslation();
  const { files } = useServices();
  const opening = usePaperFile(paper);
  const { file } = opening;
  const share = async () => file && files.share(fileName, await files.bytesAt(file.uri), mimeType);

  return (
    <Page
      title={title}
      subtitle={subtitle}
      body="full"
      actions={
        <>
          <IconButton icon="share-outline" label={t('common.share')} disabled={!file} onPress={share} />
          {actions}
        </>
      }
    >
      {file && file.fileKey !== paper.fileKey && (
        <View style={styles.notice}>
          <Notice tone="warning" title={t('library.viewer.olderTitle')} text={t('library.viewer.olderText')} />
        </View>
      )}
      {file ? (
        <FileView key={file.uri} uri={file.uri} label={title} mimeType={mimeType} onShare={share} />
      ) : (
        <NotHereYet {...opening} />
      )}
    </Page>
  );
}

function NotHereYet({ stranded, progress, failure, retry }: ReturnType<typeof usePaperFile>) {
  const { t } = useTranslation();
  if (stranded) {
    return (
      <Blank
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('library.viewer.offlineTitle')}
        text={t('library.viewer.offlineText')}
      />
    );
  }
  if (failure) {
    return (
      <Blank icon="alert-circle-outline" tone="error" title={t('library.viewer.failed')} text={explain(failure.error)}>
        <Button label={t('common.tryAgain')} onPress={retry} />
      </Blank>
    );
  }
  if (progress === undefined) return <Busy />;
  return (
    <Blank icon="cloud-download-outline" title={t('library.viewer.downloading')}>
      <ProgressBar label={t('library.viewer.downloading')} fraction={progress} />
    </Blank>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.sm } });
