import { previewRoute } from '../geo-files/preview-route';
import { offThread } from './off-thread';

export const prescriptionRoutes = previewRoute(
  '/farms/:id/imports/prescription',
  'Preview the rates in a file',
  offThread,
);
