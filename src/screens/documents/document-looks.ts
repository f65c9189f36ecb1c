import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { FarmDocument } from '../../../domain/records';
import { useTable } from '../../hooks/useFarm';
import { jobTitle } from '../jobs/JobCard';

export const categoryLooks = {
  test: { icon: 'flask-outline', tone: 'soil' },
  certificate: { icon: 'ribbon-outline', tone: 'violet' },
  contract: { icon: 'create-outline', tone: 'info' },
  finance: { icon: 'receipt-outline', tone: 'orange' },
  map: { icon: 'map-outline', tone: 'primary' },
  photo: { icon: 'image-outline', tone: 'teal' },
  other: { icon: 'document-outline', tone: 'neutral' },
} as const;

export const newestFirst = (a: FarmDocument, b: FarmDocument) => (a.createdAt < b.createdAt ? 1 : -1);

/** Names the field, season or job that a document is tied to. */
export function useTieName() {
  const { t } = useTranslation();
  const fields = useTable('field');
  const seasons = useTable('season');
  const jobs = useTable('job');
  return useCallback(
    ({ fieldId, seasonId, jobId }: FarmDocument) => {
      const job = jobs.get(jobId);
      const names = [fields.get(fieldId)?.name, seasons.get(seasonId)?.name, job && jobTitle(t, job)];
      return names.filter(Boolean).join(' · ') || t('library.documents.ties.farm');
    },
    [t, fields, seasons, jobs],
  );
}
