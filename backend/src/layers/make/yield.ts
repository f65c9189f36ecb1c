import { gzipSync } from 'node:zlib';
import { encodeLayer } from '../../../../domain/layers/file';
import type { LayerChoice } from '../../../../domain/layers/import';
import { isGrainMoisture, shrink, tonnesPerHectare, yieldUnits } from '../../../../domain/layers/yield-units';
import { bushelOf } from '../../../../domain/money/yield';
import { Refusal } from '../../../../domain/refusal';
import { cropIn } from '../../../../domain/seasons';
import { columnsFor, type Role } from '../headings';
import { multiply, pick, pickPlaces, summarise } from '../points';
import type { Spool } from '../spool';
import { cleanYield } from './clean';
import { gridPoints } from './gridding';
import { paintGrid } from './image';
import type { LayerMaker } from './maker';

/** Means beyond these, in t/ha, are far past any record: the unit is wrong. */
const believable = { least: 0.02, grain: 30, other: 400 };

/** Shrinks wet yield in place. A point with no sound reading takes the field's mean moisture. */
function dry(values: Float64Array, moisture: Float64Array, standardPercent: number): boolean {
  const { count, mean } = summarise(moisture.map((percent) => (isGrainMoisture(percent) ? percent : NaN)));
  for (let row = 0; count && row < values.length; row++) {
    const percent = moisture[row] ?? NaN;
    values[row] = (values[row] ?? NaN) * shrink(isGrainMoisture(percent) ? percent : mean, standardPercent);
  }
  return count > 0;
}

function checkBelievable(mean: number, isGrain: boolean, field: string) {
  if (mean >= believable.least && mean <= (isGrain ? believable.grain : believable.other)) return;
  const params = { field, mean: Number(mean.toPrecision(3)) };
  const message = `That would make the yield of ${field} ${params.mean} t/ha. Check the column, the unit and the crop.`;
  throw new Refusal('layer_unbelievable', message, params);
}

export function yieldMaker(spool: Spool, choice: LayerChoice): LayerMaker {
  const { asYield } = spool.column(choice.column);
  const unit = yieldUnits.find((each) => each === (choice.unit ?? (asYield.stated && asYield.unit)));
  if (!unit) {
    const units = yieldUnits.join(', ');
    throw new Refusal('layer_needs_unit', `Say which unit the yield is in: ${units}.`, { units });
  }
  const given = spool.values(choice.column);
  const filled = spool.columns.filter(({ max }) => max > 0);
  const complete = filled.filter(({ count }) => count === given.length);
  const optional = (role: Role, among: typeof filled) => {
    const [column] = columnsFor(role, among);
    return column && spool.values(column.name);
  };
  const moisture = (choice.wet ?? asYield.wet) ? optional('moisture', filled) : undefined;
  const [distance, swath] = [optional('distance', complete), optional('swath', complete)];
  const ground = swath && distance && multiply(distance, swath);

  return (field, rows) => {
    const crop = choice.crop?.trim() || (choice.seasonId ? cropIn(field, choice.seasonId) : null);
    const bushel = bushelOf(crop);
    const scale = tonnesPerHectare(unit, crop);
    if (!scale) {
      const message = `A bushel's weight depends on the crop, and no grain is known for ${field.name}. Name the crop, such as wheat, corn or soybeans.`;
      throw new Refusal('layer_needs_crop', message, { field: field.name });
    }
    const places = pickPlaces(spool, rows);
    const values = multiply(pick(given, rows), scale);
    const dried = bushel && moisture && dry(values, pick(moisture, rows), bushel.moisturePercent);
    const removed = cleanYield(field.boundary, places, values);
    const { grid, mean, coverage } = gridPoints(field.boundary, places, values, ground && pick(ground, rows));
    if (!coverage) return undefined;
    checkBelievable(mean, !!bushel, field.name);
    const removedCount = removed.zeros + removed.spikes;
    return {
      file: encodeLayer({ kind: 'yield', grid }, gzipSync),
      image: paintGrid(grid, field.boundary),
      facts: {
        crop,
        imageBounds: grid.bounds,
        measure: choice.column,
        summaryValue: Number(mean.toFixed(4)),
        unit: 't/ha',
        pointCount: rows.length - removedCount,
        removedCount,
        coverage,
      },
      removed,
      driedTo: dried ? bushel.moisturePercent : null,
    };
  };
}
