import type { NotificationServices } from '../../../src/services/notifications';
import { liveSocket } from '../../shared/live-socket';

export const notificationServices = (): NotificationServices => ({ notifications: liveSocket() });
