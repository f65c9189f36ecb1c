import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sheetsOf } from '../../../domain/library';
import { Button } from '../../components/Button';
import { IconFact } from '../../components/Fact';
import { Row, Stack } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useOpenChains, useTable } from '../../hooks/useFarm';
import { useSession } from '../../hooks/useSession';
import { colours, radii, space } from '../../theme';
import { CopyPill } from './CopyPill';
import { useCopy } from './useCopy';

/** Downloads the label and sheet of every product in a job that is still to do. */
export function OpenJobsDownload() {
  const { t } = useTranslation();
  const { copies } = useSession().media;
  const jobs = useOpenChains();
  const products = useTable('product');
  const papers = useMemo(() => {
    const lines = jobs.all().flatMap((job) => (job.status === 'todo' ? job.lines : []));
    return products.pick(new Set(lines.map((line) => line.productId))).flatMap(sheetsOf);
  }, [jobs, products]);
  const { state, held, fraction } = useCopy(papers);

  if (!papers.length) return null;
  if (state === 'downloaded')
    return <IconFact icon="checkmark-circle" tone="success" text={t('library.openJobs.ready')} />;
  return (
    <Stack gap="sm" role="group" aria-label={t('library.openJobs.title')} style={styles.card}>
      <Row>
        <Stack fill gap="none">
          <Text kind="label">{t('library.openJobs.title')}</Text>
          <Text kind="small" colour="soft">
            {t('library.openJobs.progress', { held, total: papers.length })}
          </Text>
        </Stack>
        {papers.every((paper) => copies.isKept(paper)) ? (
          <CopyPill papers={papers} />
        ) : (
          <Button look="pale" label={t('library.openJobs.download')} onPress={() => copies.keep(papers)} />
        )}
      </Row>
      {state === 'downloading' && <ProgressBar label={t('library.openJobs.title')} fraction={fraction} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, paddingLeft: space.md, borderRadius: radii.md, backgroundColor: colours.primaryLight },
});
