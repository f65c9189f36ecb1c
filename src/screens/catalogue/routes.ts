import type { ScreensOf } from '../../navigation/types';
import { FieldBudgetScreen } from '../economics/FieldBudgetScreen';

export type CatalogueRoutes = { FieldBudget: { fieldId: string; seasonId: string } };

export const catalogueScreens: ScreensOf<CatalogueRoutes> = { FieldBudget: FieldBudgetScreen };
