import type { NavigatorScreenParams } from '@react-navigation/native';
import { entryScreens, personalScreens, type EntryRoutes, type PersonalRoutes } from '../screens/account/routes';
import { jobScreens, type JobRoutes } from '../screens/jobs/routes';
import { mapScreens, type MapRoutes } from '../screens/map/routes';
import { syncScreens, type SyncRoutes } from '../screens/sync/routes';
import { HomeTabs, type TabRoutes } from './HomeTabs';

export type AppRoutes = { Home: NavigatorScreenParams<TabRoutes> | undefined } & EntryRoutes &
  PersonalRoutes &
  SyncRoutes &
  JobRoutes &
  MapRoutes;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppRoutes {}
  }
}

export const signedOutScreens = entryScreens;

/** Screens that need a session but no open farm. */
export const accountScreens = { ...personalScreens, ...syncScreens };

export const farmScreens = { Home: HomeTabs, ...accountScreens, ...jobScreens, ...mapScreens };
