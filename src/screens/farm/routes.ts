import type { ScreensOf } from '../../navigation/types';
import { EditFarmScreen } from './details/EditFarmScreen';
import { FarmDetailsScreen } from './details/FarmDetailsScreen';
import { MembersScreen } from './members/MembersScreen';
import { OverviewScreen } from './overview/OverviewScreen';
import { AssetsScreen } from './setup/AssetsScreen';
import { OperatorsScreen } from './setup/OperatorsScreen';
import { SeasonsScreen } from './setup/SeasonsScreen';

export type FarmRoutes = Record<
  'FarmDetails' | 'EditFarm' | 'Members' | 'Seasons' | 'Operators' | 'Assets' | 'Overview',
  undefined
>;

export const farmScreens: ScreensOf<FarmRoutes> = {
  FarmDetails: FarmDetailsScreen,
  EditFarm: EditFarmScreen,
  Members: MembersScreen,
  Seasons: SeasonsScreen,
  Operators: OperatorsScreen,
  Assets: AssetsScreen,
  Overview: OverviewScreen,
};
