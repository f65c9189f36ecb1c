import type { ScreensOf } from '../../navigation/types';

export type PrecisionRoutes = Record<never, never>;

export const precisionScreens: ScreensOf<PrecisionRoutes> = {};
