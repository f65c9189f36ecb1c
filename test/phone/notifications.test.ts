import { beforeEach, expect, it, jest } from '@jest/globals';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { notificationServices } from '../../platform/phone/notifications';
import { syncInBackground } from '../../platform/phone/notifications/background-sync';
import { storage } from '../../platform/phone/storage';
import { Shelf } from '../../src/store/shelf';
import { Workspace } from '../../src/store/workspace';
import { Listeners } from '../../src/sync/listeners';

jest.mock('../../platform/shared/live-socket', () => ({ liveSocket: () => ({ register: () => () => {} }) }));

const permit = (status: string, canAskAgain = status !== 'denied') =>
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain, granted: status === 'granted' });
const settled = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(async () => {
  jest.clearAllMocks();
  await storage.remove([...(await storage.keys())]);
});

it('asks for permission only while the system allows, on Android after making its channel', async () => {
  const { notifications } = notificationServices();
  const neverAsked = [Platform.OS === 'android' ? 'denied' : 'undetermined', true];
  for (const answer of [neverAsked, ['denied'], ['granted']]) {
    permit(...answer);
    notifications.register({});
    await settled();
  }
  const [asked, ...again] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  const channelsBefore = Notifications.setNotificationChannelAsync.mock.invocationCallOrder.filter((at) => at < asked);
  expect([asked > 0, again, channelsBefore.length]).toEqual([true, [], Platform.OS === 'android' ? 1 : 0]);
});

it('follows the tap that started the app, and later ones', () => {
  const tap = (jobId) => ({ notification: { request: { content: { data: { farmId: 'farm', jobId } } } } });
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tap('cold'));
  const opened = [];
  notificationServices().notifications.onOpen(({ jobId }) => opened.push(jobId));
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](tap('warm'));
  expect(opened).toEqual(['cold', 'warm']);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});

/** A Spanish-speaking grower's closed app, whose next sync brings a work order. */
async function wakeClosedApp() {
  const workspace = await Workspace.open(await Shelf.open(storage, 'gus'), {
    user: { id: 'gus', locale: 'es' },
    memberships: [{ farmId: 'farm', role: 'grower', farm: { id: 'farm', name: 'La Loma' } }],
  });
  await workspace.loadCurrent('farm');
  const job = {
    id: 'job',
    farmId: 'farm',
    stage: 'work_order',
    status: 'todo',
    assignments: [],
    history: [],
    version: 1,
  };
  const news = new Listeners();
  const sync = {
    news,
    state: createStore(() => ({ problem: null })),
    syncAll: async () => news.emit({ farmId: 'farm', arrivals: [{ after: job }] }),
  };
  const gate = {
    state: createStore(() => ({ status: 'opening' })),
    async resume() {
      gate.session = { workspace, sync };
      gate.state.setState({ status: 'signedIn' });
    },
  };
  syncInBackground(gate, notificationServices());
  return { gate, result: await defineTask.mock.calls[0][1]() };
}

it('syncs and notifies from the background task, in the user’s language, until they sign out', async () => {
  permit('granted');
  const { gate, result } = await wakeClosedApp();
  expect(result).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'Nueva orden de trabajo', data: { farmId: 'farm', jobId: 'job' } } }],
  ]);
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('sync', { minimumInterval: 15 });

  gate.state.setState({ status: 'signedOut' });
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith('sync');
});

it('with permission denied, only counts', async () => {
  permit('denied');
  await wakeClosedApp();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(Notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(1);
});
