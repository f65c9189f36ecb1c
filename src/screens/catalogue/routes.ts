import type { ScreensOf } from '../../navigation/types';
import { EconomicsScreen } from '../economics/EconomicsScreen';
import { FieldBudgetScreen } from '../economics/FieldBudgetScreen';
import { TankMixScreen, type TankMixParams } from '../tank-mix/TankMixScreen';
import { ImportProductsScreen } from './import/ImportProductsScreen';
import { ProductEditorScreen, type ProductEditorParams } from './ProductEditorScreen';
import { ProductsScreen } from './ProductsScreen';
import { TemplateEditorScreen, type TemplateEditorParams } from './TemplateEditorScreen';
import { TemplatesScreen } from './TemplatesScreen';

export type CatalogueRoutes = {
  Products: undefined;
  ProductEditor: ProductEditorParams;
  ImportProducts: undefined;
  Templates: undefined;
  TemplateEditor: TemplateEditorParams;
  TankMix: TankMixParams;
  Economics: undefined;
  FieldBudget: { fieldId: string; seasonId: string };
};

export const catalogueScreens: ScreensOf<CatalogueRoutes> = {
  Products: ProductsScreen,
  ProductEditor: ProductEditorScreen,
  ImportProducts: ImportProductsScreen,
  Templates: TemplatesScreen,
  TemplateEditor: TemplateEditorScreen,
  TankMix: TankMixScreen,
  Economics: EconomicsScreen,
  FieldBudget: FieldBudgetScreen,
};
