import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { readPrescription } from '../../backend/src/prescriptions/read';
import { writeShapefile } from '../../domain/geometry/shapefile';
import { writeIsoxml } from '../../domain/prescriptions/isoxml';
import { decodeRateMap, encodeRateMap } from '../../domain/prescriptions/rate-map';
import { columnNames } from '../../domain/prescriptions/shapefile';
import { Refusal } from '../../domain/refusal';
import { halves, north, zippedShapefile, zippedTaskData } from '../support/prescriptions';

const read = (bytes) => readPrescription(bytes, 'rx.zip');
const ranges = (bytes) => read(bytes).rates.map(({ name, unit, min, max }) => [name, unit, min, max]);

function isoxml(map, unit, { name = 'Top-up', seedsPerBag = null } = {}) {
  const columns = [{ name: 'RATE', product: 'Urea', unit, mean: map.rates[0][0], seedsPerBag }];
  return writeIsoxml({ name, farmName: 'Farm', field: north, map, columns }, 4);
}

for (const [unit, low, high, ddi, steps] of [
  ['kg/ha', 100, 150, '0006', [10_000, 15_000]],
  ['t/ha', 1, 2.5, '0006', [100_000, 250_000]],
  ['lb/ac', 100, 200, '0006', [11_209, 22_417]],
  ['L/ha', 100, 150, '0001', [1_000_000, 1_500_000]],
  ['gal/ac', 10, 20, '0001', [935_396, 1_870_791]],
  ['seeds/ha', 75_000, 80_000, '000B', [7500, 8000]],
  ['bags/ha', 1, 1.25, '000B', [8000, 10_000]],
]) {
  test(`ISOXML holds ${unit} under DDI ${ddi}, southern row first`, () => {
    const files = isoxml(halves(low, high), unit, { seedsPerBag: 80_000 });
    const grid = Buffer.from(files['GRD00001.BIN']);
    assert.deepEqual([grid.readInt32LE(0), grid.readInt32LE(grid.length - 4)], steps);
    assert.match(strFromU8(files['TASKDATA.XML']), new RegExp(`B="Out of field">\\s*<PDV A="${ddi}" B="0"`));
  });
}

test('ISOXML refuses rates that it would change', () => {
  assert.throws(() => isoxml(halves(7.5, 15), 'g/ha'), { code: 'isoxml_rate_unfit' });
  assert.throws(() => isoxml(halves(1, 1e6), 'L/ha'), { code: 'isoxml_rate_unfit' });
  assert.throws(() => isoxml(halves(1, 2), 'bags/ha'), { code: 'isoxml_needs_bag_size' });
});

test('names stay text in ISOXML, cut to 32 characters', () => {
  const name = `<a b="c"> & 'd' \u0000${'🌾'.repeat(40)}`;
  const [task] = read(zipSync(isoxml(halves(), 'kg/ha', { name }))).tasks;
  assert.equal(task.name, `<a b="c"> & 'd'  ${'🌾'.repeat(15)}`);
});

test('written files read back with their rates', () => {
  assert.deepEqual(ranges(zipSync(isoxml(halves(), 'kg/ha'))), [['Urea', 'kg/ha', 100, 150]]);
  assert.deepEqual(ranges(zippedShapefile(halves(0.00125, 82_500))), [['RATE', null, 0.00125, 82_500]]);
});

test('shapefile columns get short, distinct names', () => {
  assert.deepEqual(columnNames([{ name: 'Düngung N 46%' }, { name: 'seed' }]), ['DUNGUNG_N', 'SEED']);
  assert.deepEqual(columnNames([{ name: 'Fertiliser one' }, { name: 'Fertiliser two' }]), ['RATE1', 'RATE2']);
});

const grid = (type, rest = '') =>
  `<GRD A="48" B="15" C="1E-4" D="0,0001" E="2" F="1" G="GRD00001" I="${type}" ${rest}/>`;

test('a type 2 grid gives a column for each product, passing over values that are not rates', () => {
  const zone = '<TZN A="5"><PDV A="6" B="0" C="PDT1"/><PDV A="0038" B="0"/><PDV A="000b" B="0" C="PDT2"/></TZN>';
  const cells = new Uint8Array(Int32Array.of(10_000, 40, 7000, 12_550, 50, 7500).buffer);
  const xml = `<PDT A="PDT1" B="Urea"/><PDT A="PDT2" B="Corn"/><TSK A="TSK1">${grid(2, 'J="5"')}${zone}</TSK>`;
  assert.deepEqual(ranges(zippedTaskData(xml, { 'grd00001.bin': cells })), [
    ['Urea', 'kg/ha', 100, 125.5],
    ['Corn', 'seeds/ha', 70_000, 75_000],
  ]);
});

test('a type 1 grid counts only the zones that it uses, and must match its file', () => {
  const zones = [1, 2, 3].map((code) => `<TZN A="${code}"><PDV A="0001" B="${code}000000"/></TZN>`).join('');
  const xml = `<TSK A="TSK1" B="Spray">${grid(1)}${zones}</TSK>`;
  assert.deepEqual(ranges(zippedTaskData(xml, { 'GRD00001.BIN': Uint8Array.of(2, 1) })), [['Spray', 'L/ha', 100, 200]]);
  assert.throws(() => read(zippedTaskData(xml)), { code: 'task_data_incomplete' });
  assert.throws(() => read(zippedTaskData(xml, { 'GRD00001.BIN': Uint8Array.of(2) })), {
    code: 'prescription_grid_damaged',
  });
  assert.throws(() => read(zippedTaskData(xml.replace('F="1"', 'F="4000000000"'))), {
    code: 'prescription_grid_too_large',
  });
});

test('a task with only a default zone is a flat rate', () => {
  const zones = '<TZN A="0"><PDV A="0006" B="0"/></TZN><TZN A="1"><PDV A="0006" B="9000"/></TZN>';
  assert.deepEqual(ranges(zippedTaskData(`<TSK B="Flat" H="1">${zones}</TSK>`)), [['Flat', 'kg/ha', 90, 90]]);
  assert.throws(() => read(zippedTaskData('<TSK B="Plough"/>')), { code: 'prescription_no_rates' });
});

test('rates stored as text are read, unless a comma is ambiguous', () => {
  const withText = (...cells) => {
    const rows = halves().boundaries.map((boundary, index) => ({ boundary, values: [cells[index], 'Zone'] }));
    const { shp, dbf } = writeShapefile([{ name: 'Dose' }, { name: 'Label' }], rows);
    return zipSync({ 'a.SHP': shp, 'a.dbf': dbf });
  };
  assert.deepEqual(ranges(withText('12,5', '')), [['Dose', null, 0, 12.5]]);
  assert.throws(() => read(withText('1,500', '2')), { code: 'prescription_rate_ambiguous' });
  assert.throws(() => read(withText('low', 'high')), { code: 'prescription_no_rate_column' });
});

test('a mangled file gives a sound map or a refusal, never a fault', () => {
  const small = {
    rates: [[100]],
    grid: { west: 15, south: 48, cellWidth: 1e-4, cellHeight: 1e-4, columns: 2, rows: 1, cells: [0, -1] },
  };
  const ring = ['0" D="0', '0" D="1', '1" D="1'].map((point) => `<PNT C="${point}"/>`).join('');
  const drawn = `<TSK B="a"><TZN A="1"><PLN A="2"><LSG A="1">${ring}</LSG></PLN><PDV A="0006" B="100"/></TZN></TSK>`;
  const sources = [unzipSync(zippedShapefile()), isoxml(small, 'kg/ha'), unzipSync(zippedTaskData(drawn))];
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('0123456789-e.')));
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(), byte), { minLength: 1, maxLength: 3 });
  const outcomes = new Set();
  const property = fc.property(fc.constantFrom(...sources), edits, fc.nat(9), (source, changes, cut) => {
    const files = structuredClone(source);
    const names = Object.keys(files).filter((name) => files[name].length);
    for (const [which, at, value] of changes) {
      const name = names[which % names.length];
      files[name][at % files[name].length] = value;
      if (!cut) files[name] = files[name].subarray(0, at % files[name].length);
    }
    let preview;
    try {
      preview = read(zipSync(files, { level: 0 }));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
    outcomes.add(!!preview);
    for (const { map } of preview?.tasks ?? []) if (map.boundaries?.length !== 0) decodeRateMap(encodeRateMap(map));
  });
  fc.assert(property, { seed: 11783, numRuns: 1500 });
  assert.equal(outcomes.size, 2);
});
