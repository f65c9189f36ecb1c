import type { Routes } from '../http/context';

export const prescriptionRoutes: Routes = async () => {};
