import { KG_PER_POUND } from '../../../domain/units';
import { columnsFor, splitHeading, type Role } from './headings';
import type { Column } from './points';

const metres = { m: 1, cm: 0.01, ft: 0.3048, in: 0.0254 };
const kilogramsPerSecond = { 'kg/s': 1, 'lb/s': KG_PER_POUND, 't/h': 1 / 3.6, 'tonne/h': 1 / 3.6 };
const T_HA_PER_KG_M2 = 10;

/** A role's column, if its heading states one of these units, with the unit's size. */
function measured(role: Role, columns: Column[], sizes: Record<string, number>) {
  return columnsFor(role, columns).flatMap(({ name, values }) => {
    const size = sizes[splitHeading(name).unit.toLowerCase()];
    return size ? { values, size } : [];
  })[0];
}

/** Yield as the grain that flowed in while the header covered each patch of ground. It is blank at a standstill. */
export function yieldFromFlow(columns: Column[]): Column | undefined {
  const flow = measured('flow', columns, kilogramsPerSecond);
  const duration = measured('duration', columns, { s: 1 });
  const distance = measured('distance', columns, metres);
  const swath = measured('swath', columns, metres);
  if (!flow || !duration || !distance || !swath) return undefined;
  const scale = (T_HA_PER_KG_M2 * flow.size) / (distance.size * swath.size);
  const values = flow.values.map((rate, row) => {
    const ground = (distance.values[row] ?? NaN) * (swath.values[row] ?? NaN);
    return ground > 0 ? (scale * rate * (duration.values[row] ?? NaN)) / ground : NaN;
  });
  return { name: 'Wet yield (t/ha)', values };
}
