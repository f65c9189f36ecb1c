import type { ComponentType } from 'react';

/** The props of a screen that is opened with `Params`. */
export interface ScreenProps<Params> {
  route: { params: Params };
}

/** A screen for each route of an area. */
export type ScreensOf<Routes> = { [Name in keyof Routes]: ComponentType<ScreenProps<Routes[Name]>> };
