import type { DriveServices } from '../../../src/services/drive';

export const driveServices = (): DriveServices => ({});
