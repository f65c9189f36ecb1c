import Type from 'typebox';
import { CalendarDate, Id, shape, ShortText } from './parts';

export const LayerSchema = shape({
  fieldId: Id,
  kind: Type.Enum(['yield', 'sampling']),
  name: ShortText,
  fileKey: Id,
  capturedOn: CalendarDate,
  summaryValue: Type.Number(),
  unit: ShortText,
});
