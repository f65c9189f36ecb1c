import type { Services } from '../../src/services';
import { pollingNotifications } from './poller';

export const withStandIns = (real: Services): Services => ({
  ...real,
  notifications: pollingNotifications(real.notifications),
});
