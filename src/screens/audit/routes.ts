import type { ScreensOf } from '../../navigation/types';

export type AuditRoutes = Record<never, never>;

export const auditScreens: ScreensOf<AuditRoutes> = {};
