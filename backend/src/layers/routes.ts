import type { Routes } from '../http/context';

export const layerRoutes: Routes = async () => {};
