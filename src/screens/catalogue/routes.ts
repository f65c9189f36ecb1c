import type { ScreensOf } from '../../navigation/types';

export type CatalogueRoutes = Record<never, never>;

export const catalogueScreens: ScreensOf<CatalogueRoutes> = {};
