import type { ScreensOf } from '../../navigation/types';
import { RegisterScreen } from './RegisterScreen';
import { ReportsScreen } from './ReportsScreen';

export type AuditRoutes = { Reports: undefined; SprayRegister: undefined };

export const auditScreens: ScreensOf<AuditRoutes> = { Reports: ReportsScreen, SprayRegister: RegisterScreen };
