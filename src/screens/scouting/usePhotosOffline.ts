import { subDays } from 'date-fns/subDays';
import { useKeptFiles } from '../../hooks/useKeptFiles';

const RECENT_DAYS = 365;
/** Some 150 MB of shrunk photos. */
const RECENT_PHOTOS_PER_FARM = 500;

/** Fetches ahead the photos of open jobs, then the newest of the rest. Older ones are kept once they have been opened. */
export function usePhotosOffline() {
  useKeptFiles(['job', 'pin'], (view) => {
    const since = subDays(new Date(), RECENT_DAYS).toISOString();
    const jobs = view
      .table('job')
      .all()
      .filter((job) => job.photoKeys.length);
    const open = jobs.filter((job) => job.status === 'todo').flatMap((job) => job.photoKeys);
    const recent = [...jobs, ...view.table('pin').all()]
      .filter((record) => record.photoKeys.length && record.updatedAt > since)
      .sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1))
      .flatMap((record) => record.photoKeys);
    return [...new Set([...open, ...recent.slice(0, RECENT_PHOTOS_PER_FARM)])];
  });
}
