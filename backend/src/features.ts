import { accountRoutes } from './accounts/routes';
import { authRoutes } from './auth/routes';
import { boundaryRoutes } from './boundaries/routes';
import { liveRoutes } from './live/routes';
import { mediaRoutes } from './media/routes';
import { syncRoutes } from './sync/routes';

export const features = [authRoutes, accountRoutes, syncRoutes, liveRoutes, mediaRoutes, boundaryRoutes];
