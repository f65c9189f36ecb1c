import { zipSync } from 'fflate';
import { positionsOver } from '../../dev/demo/harvest';
import type { Boundary } from '../../domain/records/parts';

/** A header, then rows that begin with longitude and latitude. */
type Rows = (string | number)[][];

export const csvOf = (rows: Rows, separator = ',') => Buffer.from(rows.map((row) => row.join(separator)).join('\n'));

/** An even harvest, logged every 10 m. */
export const evenHarvest = (boundary: Boundary, ...values: (string | number)[]): Rows =>
  positionsOver(boundary, 10).map((position) => [...position, ...values]);

const WIDTH = 18;

function dbfOf([header, ...rows]: Rows) {
  const start = Buffer.alloc(33 + 32 * header.length);
  start[0] = 3;
  start.writeUInt32LE(rows.length, 4);
  start.writeUInt16LE(start.length, 8);
  start.writeUInt16LE(1 + WIDTH * header.length, 10);
  header.forEach((name, column) => {
    const numeric = typeof rows[0][column] === 'number';
    start.write(String(name).slice(0, 10), 32 + 32 * column);
    start.write(numeric ? 'N' : 'C', 43 + 32 * column);
    start.set([WIDTH, numeric ? 8 : 0], 48 + 32 * column);
  });
  start[start.length - 1] = 0x0d;
  const cell = (value) => (typeof value === 'number' ? value.toFixed(8).padStart(WIDTH) : value.padEnd(WIDTH));
  return Buffer.concat([start, Buffer.from(rows.map((row) => ` ${row.map(cell).join('')}`).join(''))]);
}

/** The files of a point shapefile, by name. */
export function pointShapefile(table: Rows, name = 'harvest'): Record<string, Buffer> {
  const rows = table.slice(1);
  const [shp, shx] = [28, 8].map((recordBytes) => {
    const file = Buffer.alloc(100 + recordBytes * rows.length);
    file.writeInt32BE(9994, 0);
    file.writeInt32BE(file.length / 2, 24);
    file.writeInt32LE(1000, 28);
    file.writeInt32LE(1, 32);
    return file;
  });
  rows.forEach(([x, y], row) => {
    const at = 100 + 28 * row;
    shx.writeInt32BE(at / 2, 100 + 8 * row);
    shx.writeInt32BE(10, 104 + 8 * row);
    shp.writeInt32BE(row + 1, at);
    shp.writeInt32BE(10, at + 4);
    shp.writeInt32LE(1, at + 8);
    shp.writeDoubleLE(Number(x), at + 12);
    shp.writeDoubleLE(Number(y), at + 20);
  });
  return { [`${name}.shp`]: shp, [`${name}.shx`]: shx, [`${name}.dbf`]: dbfOf(table.map((row) => row.slice(2))) };
}

export const zipped = (files: Record<string, Uint8Array>) => Buffer.from(zipSync(files, { level: 3 }));

/** A Modus report of two samples at two depths, with phosphorus by two methods. */
export function modusReport(positions: number[][]) {
  const results = (scale: number) => [
    { Element: 'pH', ValueUnit: 'none', Value: 5 + scale },
    { Element: 'P', ModusTestID: 'S-P-BIC.04', ValueUnit: 'ppm', Value: 10 * scale },
    { Element: 'P', ModusTestID: 'S-P-M3.04', ValueUnit: 'ppm', Value: 30 * scale },
  ];
  const DepthRefs = [1, 2].map((id) => ({
    DepthID: id,
    StartingDepth: id * 10 - 10,
    EndingDepth: id * 10,
    DepthUnit: 'cm',
  }));
  const SoilSamples = positions.map((position, index) => ({
    SampleMetaData: { SampleNumber: `S${index + 1}`, Geometry: { wkt: `POINT(${position.join(' ')})` } },
    Depths: [1, 2].map((id) => ({ DepthID: String(id), NutrientResults: results((index + 1) / id) })),
  }));
  const event = { EventMetaData: { EventDate: '2024-03-05' }, EventSamples: { Soil: { DepthRefs, SoilSamples } } };
  return Buffer.from(JSON.stringify({ Events: [event] }));
}
