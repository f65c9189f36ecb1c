import type { ViewerServices } from '../../../src/services/viewer';

export const viewerServices = (): ViewerServices => ({});
