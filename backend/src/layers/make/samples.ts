import { gzipSync } from 'node:zlib';
import { encodeLayer } from '../../../../domain/layers/file';
import { layerLimits, type LayerChoice } from '../../../../domain/layers/import';
import { meanOf, type SampleMeasure } from '../../../../domain/layers/samples';
import type { Position } from '../../../../domain/records/parts';
import { Refusal } from '../../../../domain/refusal';
import { splitHeading } from '../headings';
import type { Spool } from '../spool';
import type { LayerMaker } from './maker';

/** A soil layer keeps every measure in the file. The chosen one comes first, and gives the summary. */
export function sampleMaker(spool: Spool, choice: LayerChoice): LayerMaker {
  const max = layerLimits.samples;
  if (spool.longitudes.length > max) {
    throw new Refusal('layer_too_many_samples', `A soil file can have at most ${max} samples.`, { max }, 413);
  }
  const chosen = spool.column(choice.column);
  const ordered = [{ ...chosen, unit: choice.unit ?? chosen.unit }, ...spool.columns.filter((each) => each !== chosen)];
  const shortNames = ordered.map(({ name }) => splitHeading(name).measure);
  const columns = ordered.map(({ name, unit }) => {
    const { measure } = splitHeading(name);
    const unique = shortNames.indexOf(measure) === shortNames.lastIndexOf(measure);
    return { name: unique ? measure : name, unit, values: spool.values(name) };
  });

  return (_field, inside) => {
    const rows = [...inside];
    const measures = columns
      .map(({ values, ...column }): SampleMeasure => {
        const orBlank = (value = NaN) => (Math.abs(value) <= 1e12 ? value : null);
        return { ...column, values: rows.map((row) => orBlank(values[row])) };
      })
      .filter(({ values }) => values.some((value) => value !== null));
    const [first] = measures;
    if (!first) return undefined;
    const positions = rows.map((row): Position => [spool.longitudes[row] ?? 0, spool.latitudes[row] ?? 0]);
    const names = rows.map((row) => spool.names[row] || String(row + 1));
    return {
      file: encodeLayer({ kind: 'sampling', samples: { positions, names, measures } }, gzipSync),
      image: null,
      facts: {
        crop: null,
        imageBounds: null,
        measure: first.name,
        summaryValue: meanOf(first),
        unit: first.unit,
        pointCount: rows.length,
        removedCount: 0,
        coverage: 1,
      },
      removed: { zeros: 0, spikes: 0 },
      driedTo: null,
    };
  };
}
