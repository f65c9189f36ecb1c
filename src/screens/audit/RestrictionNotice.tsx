import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useWaitLines } from './useWaitLines';

/** Warns whoever plans work on these fields, or is about to go there. It is nothing when they are clear. */
export function RestrictionNotice({ fieldIds, entryOnly }: { fieldIds: string[]; entryOnly?: boolean }) {
  const { t } = useTranslation();
  const waits = useWaitLines();
  const entry = waits.inForce(fieldIds, 'entry');
  const harvest = waits.inForce(fieldIds, 'harvest');
  const unknown = waits.unknownEntry(fieldIds);
  return (
    <>
      {!!entry && <Notice tone="error" icon="hand-left-outline" title={t('audit.noEntry')} text={entry} />}
      {!!unknown && <Notice icon="help-circle-outline" title={t('audit.waits.entryUnknown')} text={unknown} />}
      {!entryOnly && !!harvest && (
        <Notice tone="warning" icon="hourglass-outline" title={t('audit.noHarvest')} text={harvest} />
      )}
    </>
  );
}
