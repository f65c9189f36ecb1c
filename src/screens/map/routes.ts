import type { ScreensOf } from '../../navigation/types';
import { ImportFieldsScreen } from './ImportFieldsScreen';

export type MapRoutes = { ImportFields: undefined };

export const mapScreens: ScreensOf<MapRoutes> = { ImportFields: ImportFieldsScreen };
