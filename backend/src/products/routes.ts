import type { Routes } from '../http/context';

export const productRoutes: Routes = async () => {};
