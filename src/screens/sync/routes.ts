import type { ScreensOf } from '../../navigation/types';
import { ConflictScreen } from './ConflictScreen';
import { SyncScreen } from './SyncScreen';

export type SyncRoutes = { Sync: undefined; Conflict: { recordId: string } };

export const syncScreens: ScreensOf<SyncRoutes> = { Sync: SyncScreen, Conflict: ConflictScreen };
