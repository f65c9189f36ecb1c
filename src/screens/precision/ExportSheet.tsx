import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { displays, type Display, type DisplayId } from '../../../domain/prescriptions/displays';
import type { ControllerFile, Job } from '../../../domain/records';
import { Button } from '../../components/Button';
import { Choice, type Option } from '../../components/Choice';
import { Notice } from '../../components/Notice';
import { ask } from '../../components/prompts';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTable } from '../../hooks/useFarm';
import { useServices } from '../../hooks/useServices';
import { explain } from '../../i18n/explain';
import { UNTOUCHED, useDelivery, type ExportForm } from './useDelivery';
import { useDeviceNote } from './useDeviceNote';
import { writeToDrive, type Obstacle } from './write-to-drive';

export interface DriveWrite {
  at: string;
  path: string;
  backup?: string;
}

interface Props {
  file: ControllerFile;
  job: Job;
  to: 'drive' | 'share';
  onWritten(write: DriveWrite | null): Promise<void>;
  onClose(): void;
}

const pathOf = (folder: readonly string[]) => `/${folder.join('/')}`;

/** Chooses the display, then writes its files to a drive or hands them to the share sheet. */
export function ExportSheet({ file, job, to, onWritten, onClose }: Props) {
  const { t } = useTranslation();
  const { pickDrive } = useServices();
  const assets = useTable('asset');
  const { build, share } = useDelivery(file);
  const [assetId, setAssetId] = useState(job.assignments.find((given) => assets.get(given.assetId))?.assetId ?? null);
  const [remembered, remember] = useDeviceNote<DisplayId>(`display/${assetId ?? 'any'}`);
  const [chosen, setChosen] = useState<ExportForm>();
  const [failure, setFailure] = useState<{ title: string; text: string }>();
  const form = chosen ?? remembered ?? (file.mapKey ? null : UNTOUCHED);

  const options: Option<ExportForm>[] = (Object.entries(displays) as [DisplayId, Display][]).map(
    ([value, { name, folder }]) => ({ value, label: name, detail: folder.length ? pathOf(folder) : undefined }),
  );
  if (file.fileName || !file.mapKey) options.push({ value: UNTOUCHED, label: t('precision.originalFile') });

  const mayReplace = (obstacle: Obstacle) =>
    ask({
      title: t(`precision.replace.${obstacle}Title`),
      text: t(`precision.replace.${obstacle}Text`),
      confirm: t('precision.replace.confirm'),
      destructive: true,
    });

  async function write(as: ExportForm) {
    // The picker comes first: a browser opens it only straight after a press.
    const drive = await pickDrive();
    await onWritten(null);
    const delivery = await build(as);
    const result = drive ? await writeToDrive(drive, delivery, mayReplace) : ({ outcome: 'noDrive' } as const);
    if (result.outcome === 'written') {
      await onWritten({ at: new Date().toISOString(), path: pathOf(delivery.folder), backup: result.backup });
      return onClose();
    }
    setFailure({
      title: t(`precision.drive.${result.outcome}Title`),
      text: t(`precision.drive.${result.outcome}Text`),
    });
  }

  async function run() {
    if (!form) return;
    setFailure(undefined);
    try {
      await Promise.all([
        to === 'drive' ? write(form) : share(form).then(onClose),
        form !== UNTOUCHED && remember(form),
      ]);
    } catch (error) {
      setFailure({ title: t('precision.notExported'), text: explain(error) });
    }
  }

  const toDrive = to === 'drive';
  return (
    <Sheet
      title={t(toDrive ? 'precision.writeToDrive' : 'precision.export')}
      onClose={onClose}
      footer={
        <Button
          fill
          icon={toDrive ? 'folder-open-outline' : 'share-outline'}
          label={t(toDrive ? 'precision.pickDrive' : 'precision.export')}
          disabled={!form}
          onPress={run}
        />
      }
    >
      {failure && <Notice tone="error" {...failure} />}
      {assets.all().length > 0 && (
        <Choice
          label={t('precision.asset')}
          options={assets.all().map(({ id, name }) => ({ value: id, label: name }))}
          value={assetId}
          onChange={(id) => {
            setAssetId(id);
            setChosen(undefined);
          }}
        />
      )}
      <Choice label={t('precision.display')} options={options} value={form} onChange={setChosen} />
      <Text kind="small" colour="soft">
        {t(toDrive ? 'precision.driveHint' : 'precision.exportHint')}
      </Text>
    </Sheet>
  );
}
