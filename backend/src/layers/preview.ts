import { readFileSync } from 'node:fs';
import { unlink } from 'node:fs/promises';
import path from 'node:path';
import type { Bounds } from '../../../domain/geometry/boundary';
import { layerLimits, type LayerPreview } from '../../../domain/layers/import';
import { limits } from '../../../domain/limits';
import { Refusal } from '../../../domain/refusal';
import { clipperOf, notOverFarm } from './clip';
import { yieldFromFlow } from './flow';
import { columnsFor, plays } from './headings';
import type { FieldFacts } from './make/maker';
import { boundsOver, markEach, noPositions, pick, type Column, type Places, type PointFile } from './points';
import { readPoints } from './read';
import { writeSpool } from './spool';
import { describeColumn, suggest } from './suggest';

/** The rows that have a position. A receiver with no fix logs 0, 0. */
function placedRows(longitudes: Float64Array, latitudes: Float64Array): Uint32Array {
  const rows = new Uint32Array(longitudes.length);
  let count = 0;
  let offEarth = 0;
  for (let row = 0; row < rows.length; row++) {
    const x = Math.abs(longitudes[row] ?? 0);
    const y = Math.abs(latitudes[row] ?? 0);
    if (x > 180 || y > 90) offEarth++;
    else if (x + y > 0) rows[count++] = row;
  }
  if (offEarth > count) {
    throw new Refusal(
      'layer_not_degrees',
      'The coordinates are not longitude and latitude in degrees. Export the file in WGS 84, or as a zipped shapefile with its .prj file.',
    );
  }
  if (!count) throw noPositions();
  return rows.subarray(0, count);
}

/** The columns that measure something, under names that differ. */
function measuresOf({ columns }: PointFile): Column[] {
  const notMeasures = ['longitude', 'latitude', 'sampleName', 'bookkeeping'] as const;
  const worked = columnsFor('yield', columns).length ? undefined : yieldFromFlow(columns);
  const seen = new Set<string>();
  return [...(worked ? [worked] : []), ...columns].flatMap(({ name, values }, index) => {
    if (notMeasures.some((role) => plays(role, name))) return [];
    const short = name.slice(0, limits.nameLength - 10);
    const distinct = short && !seen.has(short) ? short : `${short} #${index + 1}`.trim();
    seen.add(distinct);
    return { name: distinct, values };
  });
}

function overFields(fields: FieldFacts[], places: Places, bbox: Bounds) {
  const rowsInside = clipperOf(places);
  const inAny = new Uint8Array(places.longitudes.length);
  let outsideCount = inAny.length;
  const reached = fields.flatMap(({ id, boundary }) => {
    const rows = rowsInside(boundary);
    outsideCount -= markEach(inAny, rows);
    return rows.length ? { fieldId: id, pointCount: rows.length } : [];
  });
  return { fields: reached, outsideCount, problem: reached.length ? null : notOverFarm(bbox).toProblem() };
}

/** Reads the file at `upload`, and replaces it with a spool in the same folder. */
export async function previewFile(
  upload: string,
  fileName: string,
  fields: FieldFacts[],
): Promise<Omit<LayerPreview, 'importId'>> {
  const bytes = readFileSync(upload);
  const [, file] = await Promise.all([unlink(upload), readPoints(bytes, fileName)]);
  const rows = placedRows(file.longitudes, file.latitudes);
  const unplacedCount = file.longitudes.length - rows.length;
  const placed = (values: Float64Array) => {
    // In place, so that a large file is never held twice.
    if (unplacedCount) values.set(pick(values, rows));
    return values.subarray(0, rows.length);
  };
  const places = { longitudes: placed(file.longitudes), latitudes: placed(file.latitudes) };
  const bbox = boundsOver(places, 0, rows.length);

  const measures = measuresOf(file)
    .map(({ name, values }) => ({ name, values: placed(values) }))
    .map((column) => ({ values: column.values, summary: describeColumn(column, bbox) }))
    .filter(({ summary }) => summary.count);
  if (!measures.length) throw new Refusal('layer_no_values', 'The file has positions, but no column of numbers.');
  const columns = measures.map(({ summary }) => summary);
  const [naming] = rows.length <= layerLimits.samples ? columnsFor('sampleName', file.columns) : [];
  const names = naming ? Array.from(rows, (row) => file.textAt(naming.name, row).slice(0, limits.nameLength)) : [];
  const values = measures.map((measure) => measure.values);
  writeSpool(path.dirname(upload), { bbox, columns, names }, places, values);

  return {
    pointCount: rows.length,
    unplacedCount,
    bbox,
    columns,
    hasMoisture: columnsFor('moisture', columns).some(({ max }) => max > 0),
    suggested: suggest(file, columns, fileName),
    ...overFields(fields, places, bbox),
  };
}
