import type { ScreensOf } from '../../navigation/types';

export type FarmRoutes = Record<never, never>;

export const farmScreens: ScreensOf<FarmRoutes> = {};
