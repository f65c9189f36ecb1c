import type { NavigatorScreenParams } from '@react-navigation/native';
import { entryScreens, personalScreens, type EntryRoutes, type PersonalRoutes } from '../screens/account/routes';
import { jobScreens, type JobRoutes } from '../screens/jobs/routes';
import { mapScreens, type MapRoutes } from '../screens/map/routes';
import { auditScreens, type AuditRoutes } from '../screens/audit/routes';
import { catalogueScreens, type CatalogueRoutes } from '../screens/catalogue/routes';
import { farmScreens, type FarmRoutes } from '../screens/farm/routes';
import { layerScreens, type LayerRoutes } from '../screens/layers/routes';
import { libraryScreens, type LibraryRoutes } from '../screens/library/routes';
import { precisionScreens, type PrecisionRoutes } from '../screens/precision/routes';
import { syncScreens, type SyncRoutes } from '../screens/sync/routes';
import { HomeTabs, type TabRoutes } from './HomeTabs';

export type AppRoutes = { Home: NavigatorScreenParams<TabRoutes> | undefined } & EntryRoutes &
  PersonalRoutes &
  SyncRoutes &
  JobRoutes &
  AuditRoutes &
  CatalogueRoutes &
  FarmRoutes &
  LayerRoutes &
  LibraryRoutes &
  PrecisionRoutes &
  MapRoutes;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppRoutes {}
  }
}

export const signedOutScreens = entryScreens;

/** Screens that need a session but no open farm. */
export const accountScreens = { ...personalScreens, ...syncScreens };

export const openFarmScreens = {
  Home: HomeTabs,
  ...accountScreens,
  ...jobScreens,
  ...auditScreens,
  ...catalogueScreens,
  ...farmScreens,
  ...layerScreens,
  ...libraryScreens,
  ...precisionScreens,
  ...mapScreens,
};
