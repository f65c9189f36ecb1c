import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

/** Pulls whenever the NotificationService hears that something changed. */
export function useNotifications() {
  const { notifications, serverUrl } = useServices();
  const { api, workspace, sync } = useSession();
  useEffect(() => {
    const stops = [
      notifications.onMessage(({ farmId }) => void (farmId ? sync.syncFarms([farmId]) : sync.syncAll())),
      notifications.register({
        serverUrl,
        accessToken: () => api.accessToken,
        renewToken: () => api.renew(),
        farms: () =>
          workspace.keptFarms.map(({ farmId }) => ({ farmId, cursor: workspace.view(farmId)?.replica.mark?.cursor })),
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [notifications, serverUrl, api, workspace, sync]);
}
