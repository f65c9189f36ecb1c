import type { ScreensOf } from '../../navigation/types';

export type LayerRoutes = Record<never, never>;

export const layerScreens: ScreensOf<LayerRoutes> = {};
