import { accountRoutes } from './accounts/routes';
import { authRoutes } from './auth/routes';
import { boundaryRoutes } from './boundaries/routes';
import { liveRoutes } from './live/routes';
import { mediaRoutes } from './media/routes';
import { farmRoutes } from './farms/routes';
import { productRoutes } from './products/routes';
import { layerRoutes } from './layers/routes';
import { prescriptionRoutes } from './prescriptions/routes';
import { machineryRoutes } from './machinery/routes';
import { archiveRoutes } from './archive/routes';
import { syncRoutes } from './sync/routes';

export const features = [
  authRoutes,
  accountRoutes,
  syncRoutes,
  liveRoutes,
  mediaRoutes,
  boundaryRoutes,
  farmRoutes,
  productRoutes,
  layerRoutes,
  prescriptionRoutes,
  machineryRoutes,
  archiveRoutes,
];
