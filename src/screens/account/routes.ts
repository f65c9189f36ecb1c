import type { ScreensOf } from '../../navigation/types';
import { FarmsScreen } from './FarmsScreen';
import { SignInScreen } from './SignInScreen';

export type EntryRoutes = { SignIn: undefined };

export const entryScreens: ScreensOf<EntryRoutes> = { SignIn: SignInScreen };

export type PersonalRoutes = { Farms: undefined };

export const personalScreens: ScreensOf<PersonalRoutes> = { Farms: FarmsScreen };
