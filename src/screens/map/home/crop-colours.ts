import type { Field } from '../../../../domain/records';
import { fold } from '../../../../domain/search';
import { cropPalette } from '../map-theme';

/** Gives each of a farm's crops one colour for all seasons. The crops grown most get the most distinct. */
export function cropColours(fields: readonly Field[]): (crop: string) => string {
  const areas = new Map<string, number>();
  for (const field of fields) {
    for (const { crop } of [field, ...field.otherCrops]) {
      if (crop) areas.set(fold(crop), (areas.get(fold(crop)) ?? 0) + field.areaHa);
    }
  }
  const order = [...areas].sort((a, b) => b[1] - a[1]).map(([crop]) => crop);
  return (crop) => cropPalette[order.indexOf(fold(crop)) % cropPalette.length] ?? cropPalette[0];
}
