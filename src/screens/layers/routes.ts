import type { ScreensOf } from '../../navigation/types';
import { ImportLayerScreen, type ImportLayerParams } from './import/ImportLayerScreen';
import { LayerDetailScreen } from './LayerDetailScreen';

export type LayerRoutes = { LayerDetail: { layerId: string }; ImportLayer: ImportLayerParams };

export const layerScreens: ScreensOf<LayerRoutes> = { LayerDetail: LayerDetailScreen, ImportLayer: ImportLayerScreen };
