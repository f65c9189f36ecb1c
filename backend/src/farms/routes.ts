import type { Routes } from '../http/context';

export const farmRoutes: Routes = async () => {};
