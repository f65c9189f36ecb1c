import type { Services } from '../../src/services';
import { pollingNotifications } from './poller';
import { simulatedDrive } from './simulated-drive';

export const withStandIns = (real: Services): Services => ({
  ...real,
  ...simulatedDrive(real),
  notifications: pollingNotifications(real.notifications),
});
