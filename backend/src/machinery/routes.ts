import type { Routes } from '../http/context';

export const machineryRoutes: Routes = async () => {};
