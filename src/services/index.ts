import type { DeviceServices } from './device';
import type { DriveServices } from './drive';
import type { ViewerServices } from './viewer';
import type { MapServices } from './map';
import type { NotificationServices } from './notifications';

/** Everything that an entry point hands to the app. */
export type Services = DeviceServices & MapServices & NotificationServices & DriveServices & ViewerServices;
