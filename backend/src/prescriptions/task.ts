import type { RateMap } from '../../../domain/prescriptions/rate-map';
import type { RateUnit } from '../../../domain/units';

/** One shapefile, or one task of some task data. */
export interface ReadTask {
  name: string;
  columns: { name: string; unit: RateUnit | null }[];
  map: RateMap;
}
