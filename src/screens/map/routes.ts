import type { ScreensOf } from '../../navigation/types';
import { DrawFieldScreen, type DrawFieldParams } from '../fields/draw/DrawFieldScreen';
import { MapFieldScreen } from '../fields/drive/MapFieldScreen';
import { FieldDetailScreen } from '../fields/FieldDetailScreen';
import { FieldEditorScreen } from '../fields/FieldEditorScreen';
import { ImportFieldsScreen } from '../fields/files/ImportFieldsScreen';

export type MapRoutes = {
  FieldDetail: { fieldId: string };
  FieldEditor: { fieldId: string };
  MapField: undefined;
  DrawField: DrawFieldParams;
  ImportFields: undefined;
};

export const mapScreens: ScreensOf<MapRoutes> = {
  FieldDetail: FieldDetailScreen,
  FieldEditor: FieldEditorScreen,
  MapField: MapFieldScreen,
  DrawField: DrawFieldScreen,
  ImportFields: ImportFieldsScreen,
};
