import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PrescriptionPreview } from '../../../domain/prescriptions/rate-map';
import { Refusal } from '../../../domain/refusal';
import { Blank, Busy } from '../../components/Blank';
import { Button } from '../../components/Button';
import { GonePage } from '../../components/GonePage';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { pickFile } from '../../hooks/pickFile';
import { useFarm, useTable } from '../../hooks/useFarm';
import { useOnline } from '../../hooks/useOnline';
import { useSession } from '../../hooks/useSession';
import { explain } from '../../i18n/explain';
import type { ScreenProps } from '../../navigation/types';
import type { LocalFile } from '../../services/device';
import { AttachForm } from './AttachForm';
import type { PickedFile } from './useAttachForm';

const mayHoldRates = /\.(zip|xml|shp)$/i;

export function AttachFileScreen({ route }: ScreenProps<{ jobId: string }>) {
  const { t } = useTranslation();
  const { api } = useSession();
  const { farm } = useFarm();
  const online = useOnline();
  const job = useTable('job').get(route.params.jobId);
  const [field, ...otherFields] = useTable('field').pick(job?.fieldIds ?? []);
  const [state, setState] = useState<{ reading?: boolean; picked?: PickedFile; error?: unknown }>({});
  if (!job || !field) return <GonePage title={t('precision.attach')} />;
  if (state.picked) return <AttachForm job={job} fields={[field, ...otherFields]} picked={state.picked} />;

  async function previewOf(file: LocalFile) {
    if (!mayHoldRates.test(file.name)) return null;
    setState({ reading: true });
    return api.upload<PrescriptionPreview>(`/farms/${farm.id}/imports/prescription`, file).catch((error: unknown) => {
      if (error instanceof Refusal && error.code === 'prescription_no_rates') return null;
      throw error;
    });
  }

  async function choose() {
    try {
      const file = await pickFile();
      if (file) setState({ picked: { file, preview: await previewOf(file) } });
    } catch (error) {
      setState({ error });
    }
  }

  return (
    <Page title={t('precision.attach')}>
      {!online && <Notice tone="warning" icon="cloud-offline-outline" text={t('precision.readingNeedsSignal')} />}
      {!!state.error && <Notice tone="error" title={t('precision.notRead')} text={explain(state.error)} />}
      {state.reading ? (
        <Busy text={t('precision.reading')} />
      ) : (
        <Blank icon="document-attach-outline" title={t('precision.chooseTitle')} text={t('precision.chooseText')}>
          <Button icon="folder-open-outline" label={t('common.chooseFile')} onPress={choose} />
        </Blank>
      )}
    </Page>
  );
}
