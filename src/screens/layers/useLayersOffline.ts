import { useKeptFiles } from '../../hooks/useKeptFiles';

/** Keeps every layer of every kept farm on the device. */
export function useLayersOffline() {
  useKeptFiles(['layer'], (view) =>
    view
      .table('layer')
      .all()
      .flatMap(({ fileKey, imageKey }) => (imageKey ? [fileKey, imageKey] : fileKey)),
  );
}
