import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MadeLayer } from '../../../../domain/layers/import';
import { Blank, Busy } from '../../../components/Blank';
import { Button, IconButton } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { ProgressBar } from '../../../components/ProgressBar';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useOnline } from '../../../hooks/useOnline';
import type { ScreenProps } from '../../../navigation/types';
import { LayerLabelFields } from '../LayerLabelFields';
import { FieldsPanel, ValuesPanel } from './ConfirmPanels';
import { ReviewStep } from './ReviewStep';
import { useImportForm } from './useImportForm';
import { useLayerImport, type ChosenFile, type LayerImport, type Work } from './useLayerImport';

export type ImportLayerParams = { fieldId?: string } | undefined;

function WorkStep({ work: { step, fraction }, onCancel }: { work: Work; onCancel(): void }) {
  const { t } = useTranslation();
  const title = t(`layers.work.${step}`);
  return (
    <Page title={t('layers.import')} footer={<Button fill look="pale" label={t('common.cancel')} onPress={onCancel} />}>
      {step === 'reading' ? (
        <Busy text={title} />
      ) : (
        <Blank icon={step === 'uploading' ? 'cloud-upload-outline' : 'grid-outline'} title={title}>
          <ProgressBar label={title} fraction={fraction} />
        </Blank>
      )}
    </Page>
  );
}

function Hindrances({ failure }: Pick<LayerImport, 'failure'>) {
  const { t } = useTranslation();
  if (!useOnline()) return <Notice tone="warning" icon="cloud-offline-outline" text={t('common.needsConnection')} />;
  return failure ? <Notice tone="error" title={t('layers.nothingImported')} text={failure} /> : null;
}

function ConfirmStep({
  file,
  fieldId,
  work,
  failure,
  choose,
  make,
  cancel,
}: LayerImport & { file: ChosenFile; fieldId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useImportForm(file);
  const [made, setMade] = useState<MadeLayer[]>();
  const release = useLeaveGuard(form.changed || !!made);
  const { values } = form;

  async function submit() {
    const choice = form.toChoice();
    if (choice) setMade(await make(choice));
  }

  function leave() {
    release();
    navigation.goBack();
  }

  if (work) return <WorkStep work={work} onCancel={cancel} />;
  if (made)
    return (
      <ReviewStep made={made} label={values} wet={values.wet} onChange={() => setMade(undefined)} onSaved={leave} />
    );
  return (
    <Page
      title={t('layers.import')}
      subtitle={t('layers.stepConfirm')}
      footer={<Button fill label={t('layers.preview')} onPress={submit} />}
    >
      <Hindrances failure={failure} />
      <ListCard
        icon="document-text-outline"
        title={file.fileName}
        subtitle={t('layers.pointCount', { count: file.pointCount })}
        aside={<IconButton icon="folder-open-outline" label={t('layers.anotherFile')} onPress={choose} />}
      />
      <ValuesPanel file={file} form={form} />
      <FieldsPanel file={file} form={form} fromFieldId={fieldId} />
      <Panel icon="information-circle-outline" title={t('layers.about')}>
        <LayerLabelFields
          kind={values.kind}
          value={values}
          onChange={form.set}
          dateHint={form.fileDate ? undefined : t('layers.dateUnstated')}
          dateError={form.bind('capturedOn').error}
        />
      </Panel>
    </Page>
  );
}

export function ImportLayerScreen({ route }: ScreenProps<ImportLayerParams>) {
  const { t } = useTranslation();
  const online = useOnline();
  const steps = useLayerImport();
  const { file, work, failure, choose, cancel } = steps;
  if (file) return <ConfirmStep key={file.importId} {...steps} file={file} fieldId={route.params?.fieldId} />;
  if (work) return <WorkStep work={work} onCancel={cancel} />;
  return (
    <Page title={t('layers.import')}>
      <Hindrances failure={failure} />
      <Blank icon="layers-outline" title={t('layers.chooseTitle')} text={t('layers.chooseText')}>
        <Button icon="folder-open-outline" label={t('common.chooseFile')} disabled={!online} onPress={choose} />
      </Blank>
    </Page>
  );
}
