import { MAX_PHOTOS } from './job';
import { GeoPoint, Id, listOf, LongText, shape } from './parts';

export const PinSchema = shape({ point: GeoPoint, note: LongText, photoKeys: listOf(Id, MAX_PHOTOS) });
