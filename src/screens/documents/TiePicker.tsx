import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { FarmDocument } from '../../../domain/records';
import { byName } from '../../../domain/search';
import { Chip } from '../../components/Chip';
import { Choice, type Option } from '../../components/Choice';
import { Row } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { useSeason, useTable } from '../../hooks/useFarm';
import { jobTitle } from '../jobs/JobCard';

const kinds = ['farm', 'field', 'season', 'job'] as const;

/** What a document is about. */
export interface Tie {
  kind: (typeof kinds)[number];
  id: string | null;
}

type TieIds = Pick<FarmDocument, 'fieldId' | 'seasonId' | 'jobId'>;

export function tieOf({ jobId, fieldId, seasonId }: Partial<TieIds>): Tie {
  if (jobId) return { kind: 'job', id: jobId };
  if (fieldId) return { kind: 'field', id: fieldId };
  return seasonId ? { kind: 'season', id: seasonId } : { kind: 'farm', id: null };
}

export const idsOf = ({ kind, id }: Tie): TieIds => ({
  fieldId: kind === 'field' ? id : null,
  seasonId: kind === 'season' ? id : null,
  jobId: kind === 'job' ? id : null,
});

export function TiePicker({ value, error, onChange }: { value: Tie; error?: string; onChange(tie: Tie): void }) {
  const { t } = useTranslation();
  const fields = useTable('field');
  const jobs = useTable('job');
  const { season, seasons } = useSeason();
  const { kind, id } = value;

  const options = useMemo((): Option<string>[] => {
    if (kind !== 'job') {
      const records = kind === 'field' ? [...fields.all()].sort(byName) : seasons;
      return records.map((record) => ({ value: record.id, label: record.name }));
    }
    // Any other job takes its documents from its own screen.
    return jobs
      .all()
      .filter((job) => job.id === id || job.status === 'todo' || job.seasonId === season?.id)
      .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1))
      .map((job) => ({
        value: job.id,
        label: jobTitle(t, job),
        detail: [
          t(`common.stages.${job.stage}`),
          ...fields.pick(job.fieldIds.slice(0, 3)).map(({ name }) => name),
        ].join(' · '),
      }));
  }, [t, kind, id, fields, jobs, season, seasons]);

  return (
    <Panel title={t('library.documents.tiedTo')} icon="link-outline">
      <Row wrap role="radiogroup" aria-label={t('library.documents.tiedTo')}>
        {kinds.map((other) => (
          <Chip
            key={other}
            role="radio"
            label={t(`library.documents.ties.${other}`)}
            chosen={other === kind}
            onPress={() => other !== kind && onChange({ kind: other, id: (other === 'season' && season?.id) || null })}
          />
        ))}
      </Row>
      {kind !== 'farm' && (
        <Choice
          key={kind}
          label={t(`library.documents.ties.${kind}`)}
          options={options}
          value={id}
          error={error}
          onChange={(chosen) => onChange({ kind, id: chosen })}
        />
      )}
    </Panel>
  );
}
