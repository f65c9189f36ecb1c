import type { ScreensOf } from '../../navigation/types';
import { NewFarmScreen } from '../farm/details/NewFarmScreen';
import { ResetPasswordScreen } from './entry/ResetPasswordScreen';
import { SignInScreen } from './entry/SignInScreen';
import { SignUpScreen } from './entry/SignUpScreen';
import { FarmsScreen } from './picker/FarmsScreen';
import { LostFarmScreen } from './picker/LostFarmScreen';
import { KeptFarmsScreen } from './settings/KeptFarmsScreen';
import { OrganisationScreen } from './settings/OrganisationScreen';
import { SettingsScreen } from './settings/SettingsScreen';

export type EntryRoutes = { SignIn: undefined; SignUp: { email: string }; ResetPassword: { email: string } };

export const entryScreens: ScreensOf<EntryRoutes> = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ResetPassword: ResetPasswordScreen,
};

export type PersonalRoutes = {
  Farms: undefined;
  NewFarm: undefined;
  LostFarm: { farmId: string };
  Settings: undefined;
  KeptFarms: undefined;
  Organisation: undefined;
};

export const personalScreens: ScreensOf<PersonalRoutes> = {
  Farms: FarmsScreen,
  NewFarm: NewFarmScreen,
  LostFarm: LostFarmScreen,
  Settings: SettingsScreen,
  KeptFarms: KeptFarmsScreen,
  Organisation: OrganisationScreen,
};
