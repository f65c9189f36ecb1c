import { useEffect } from 'react';
import { useGate, useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { navigationRef, openFarm } from '../../navigation/open-farm';
import type { NotificationTarget } from '../../services/notifications';
import type { Inbox } from '../../store/inbox';
import type { Workspace } from '../../store/workspace';
import { useInbox } from './useInbox';

export async function openTarget(workspace: Workspace, { farmId, jobId }: NotificationTarget) {
  if (!workspace.profile.memberships.some((membership) => membership.farmId === farmId)) return;
  await openFarm(
    workspace,
    farmId,
    jobId ? { name: 'JobDetail', params: { jobId } } : { name: 'Notifications', params: undefined },
  );
}

/** However the user reaches a job, they have now seen what it had to tell them. */
function markShownJobRead(inbox: Inbox) {
  const route: { name: string; params?: { jobId?: string } } | undefined = navigationRef.getCurrentRoute();
  const jobId = route?.name === 'JobDetail' && route.params?.jobId;
  if (jobId && inbox.listed.some((alert) => alert.jobId === jobId && !alert.read)) void inbox.markRead(jobId);
}

/** Pulls whenever the NotificationService hears that something changed, and follows taps on notifications. */
export function useNotifications() {
  const { notifications, serverUrl } = useServices();
  const gate = useGate();
  const { api, workspace, sync } = useSession();
  const inbox = useInbox();
  useEffect(() => {
    const stops = [
      notifications.onMessage(({ farmId }) => void (farmId ? sync.syncFarms([farmId]) : sync.syncAll())),
      notifications.onOpen((target) => void openTarget(workspace, target)),
      navigationRef.addListener('state', () => markShownJobRead(inbox)),
      notifications.register({
        serverUrl,
        accessToken: () => api.accessToken,
        renewToken: () => api.renew(),
        farms: () =>
          workspace.keptFarms.map(({ farmId }) => ({ farmId, cursor: workspace.view(farmId)?.replica.mark?.cursor })),
      }),
    ];
    return () => {
      stops.forEach((stop) => stop());
      // The next person on a shared tablet must not find this one's notifications.
      if (!gate.session) void Promise.allSettled([notifications.dismissAll(), notifications.setBadgeCount(0)]);
    };
  }, [notifications, serverUrl, gate, api, workspace, sync, inbox]);
}
