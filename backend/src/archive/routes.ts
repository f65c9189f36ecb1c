import type { Routes } from '../http/context';

export const archiveRoutes: Routes = async () => {};
