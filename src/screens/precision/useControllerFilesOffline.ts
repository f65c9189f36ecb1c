import { fileKeysOf } from '../../../domain/rules';
import { useKeptFiles } from '../../hooks/useKeptFiles';

/** Fetches the files of open work ahead, so that they can go onto a drive with no signal. */
export function useControllerFilesOffline() {
  useKeptFiles(['controllerFile', 'job'], (view) => {
    const jobs = view.table('job');
    return view
      .table('controllerFile')
      .all()
      .filter((file) => jobs.get(file.jobId)?.status === 'todo')
      .flatMap((file) => fileKeysOf('controllerFile', file));
  });
}
