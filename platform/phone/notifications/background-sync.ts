import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { announcerOf } from '../../../src/screens/notifications/announcer';
import type { NotificationServices } from '../../../src/services/notifications';
import type { Gate } from '../../../src/store/session';

const TASK = 'sync';

/** The least that either system accepts. Each may wait far longer. */
const MINUTES = 15;

/** Syncs and notifies whenever the system wakes the app. Call it as the app loads: a wake may mount no screen. */
export function syncInBackground(gate: Gate, { notifications }: NotificationServices) {
  defineTask(TASK, async () => {
    if (gate.state.getState().status === 'opening') await gate.resume();
    const { session } = gate;
    if (!session) return BackgroundTaskResult.Success;
    const announcer = announcerOf(session, notifications);
    await session.sync.syncAll();
    await announcer.idle;
    return session.sync.state.getState().problem ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
  });

  gate.state.subscribe(({ status }) => {
    if (status === 'opening') return;
    const change =
      status === 'signedIn' ? registerTaskAsync(TASK, { minimumInterval: MINUTES }) : unregisterTaskAsync(TASK);
    // Where background work is refused, the app syncs when it is next opened.
    change.catch(() => {});
  });
}
