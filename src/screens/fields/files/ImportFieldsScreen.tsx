import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoundaryPreview } from '../../../../domain/imports/boundaries';
import { Blank, Busy } from '../../../components/Blank';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { pickFile } from '../../../hooks/pickFile';
import { useFarm } from '../../../hooks/useFarm';
import { useOnline } from '../../../hooks/useOnline';
import { useSession } from '../../../hooks/useSession';
import { explain } from '../../../i18n/explain';
import { ImportPreview } from './ImportPreview';

interface Attempt {
  fileName: string;
  preview?: BoundaryPreview;
  problem?: string;
}

export function ImportFieldsScreen() {
  const { t } = useTranslation();
  const { api } = useSession();
  const { farm } = useFarm();
  const online = useOnline();
  const [attempt, setAttempt] = useState<Attempt>();

  async function choose() {
    const file = await pickFile();
    if (!file) return;
    const fileName = file.name;
    setAttempt({ fileName });
    await api.upload<BoundaryPreview>(`/farms/${farm.id}/imports/boundaries`, file).then(
      (preview) => setAttempt({ fileName, preview }),
      (error) => setAttempt({ fileName, problem: explain(error) }),
    );
  }

  if (attempt?.preview) {
    return (
      <ImportPreview fileName={attempt.fileName} preview={attempt.preview} onCancel={() => setAttempt(undefined)} />
    );
  }
  return (
    <Page title={t('fields.import.title')}>
      {!online && <Notice tone="warning" icon="cloud-offline-outline" text={t('common.needsConnection')} />}
      {!!attempt?.problem && <Notice tone="error" title={attempt.fileName} text={attempt.problem} />}
      {attempt && !attempt.problem ? (
        <Busy text={t('fields.import.reading', { name: attempt.fileName })} />
      ) : (
        <Blank icon="folder-open-outline" title={t('fields.import.intro')} text={t('fields.import.formats')}>
          <Button icon="folder-open-outline" label={t('common.chooseFile')} disabled={!online} onPress={choose} />
        </Blank>
      )}
    </Page>
  );
}
