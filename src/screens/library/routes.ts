import type { ScreensOf } from '../../navigation/types';

export type LibraryRoutes = Record<never, never>;

export const libraryScreens: ScreensOf<LibraryRoutes> = {};
