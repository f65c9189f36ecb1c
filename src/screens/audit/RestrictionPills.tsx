import { useTranslation } from 'react-i18next';
import { waitKinds, type Restriction } from '../../../domain/spray/restrictions';
import { Pill } from '../../components/Pill';
import { useFormat } from '../../hooks/useFormat';

export const waitLooks = {
  entry: { tone: 'error', icon: 'hand-left-outline' },
  harvest: { tone: 'warning', icon: 'hourglass-outline' },
} as const;

/** The waits on a field, for a row of a list. */
export function RestrictionPills({ restriction }: { restriction: Restriction | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!restriction) return null;
  return (
    <>
      {waitKinds.map((kind) => {
        const { until } = restriction[kind];
        const label = until && t(`audit.waits.${kind}.pill`, { time: format.dateTime(until) });
        return label ? <Pill key={kind} label={label} {...waitLooks[kind]} /> : null;
      })}
      {restriction.entry.unknown.length > 0 && (
        <Pill icon="help-circle-outline" label={t('audit.waits.entryUnknown')} />
      )}
    </>
  );
}
