import { useTranslation } from 'react-i18next';
import type { Gap } from '../../../../domain/geometry/track';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { Tick, toggled } from '../../../components/Tick';
import { useFormat } from '../../../hooks/useFormat';

interface Props {
  gaps: Gap[];
  joined: number[];
  onChange(joined: number[]): void;
}

const MOST_LISTED = 4;

/** The parts of the boundary that were not driven, and the choice to join a drive back to the field. */
export function GapNotices({ gaps, joined, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!gaps.length) return null;
  const longest = [...gaps].sort((a, b) => b.lengthM - a.lengthM).slice(0, MOST_LISTED);
  const joinable = gaps.filter((gap) => gap.wayBack);
  return (
    <Notice tone="warning" title={t('fields.drive.gaps', { count: gaps.length })}>
      {longest.map(({ id, cause, lengthM }) => (
        <Text key={id} kind="small">
          {t(`fields.drive.gap.${cause}`, { length: format.measure('length', lengthM, 0) })}
        </Text>
      ))}
      {joinable.map(({ id }, index) => (
        <Tick
          key={id}
          label={`${t('fields.drive.join')}${joinable.length > 1 ? ` (${index + 1})` : ''}`}
          value={joined.includes(id)}
          onChange={() => onChange(toggled(joined, id))}
        />
      ))}
    </Notice>
  );
}
