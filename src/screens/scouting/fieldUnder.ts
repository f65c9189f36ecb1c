import { contains } from '../../../domain/geometry/boundary';
import type { GeoPoint } from '../../../domain/records/parts';
import type { Table } from '../../store/table';

export const fieldUnder = (fields: Table<'field'>, point: GeoPoint) =>
  fields.all().find((field) => field.status !== 'archived' && contains(field.boundary, point.coordinates));
