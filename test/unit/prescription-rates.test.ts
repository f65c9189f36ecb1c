import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { outline, shifted } from '../../dev/demo/tools';
import { areaHaOf, contains, extentOf } from '../../domain/geometry/boundary';
import { colouredZones } from '../../domain/prescriptions/drawing';
import { linesFromPrescriptions, waterFromPrescriptions } from '../../domain/prescriptions/prefill';
import { cellsOver, patchesOf, rasterise } from '../../domain/prescriptions/raster';
import { spreadOver, summarise } from '../../domain/prescriptions/totals';
import { usageOf } from '../../domain/prescriptions/usage';
import { zonesFrom } from '../../domain/prescriptions/zoning';
import { ORIGIN, square } from '../support/farm';
import { yieldGrid } from '../support/layers';
import { fileRate, halves, north } from '../support/prescriptions';

const near = (actual, expected, share = 0.002) =>
  assert.ok(Math.abs(actual - expected) <= expected * share, `${actual} is not near ${expected}`);
const zoneAt = (zones, east, up) => zones.findIndex(({ boundary }) => contains(boundary, shifted(ORIGIN, east, up)));
const fieldOf = (boundary) => ({ boundary, areaHa: areaHaOf(boundary) });

test('zones follow a yield layer, lowest first', () => {
  const eastward = zonesFrom({ grid: yieldGrid(north.boundary) }, north.boundary, 4);
  assert.deepEqual(
    [50, 150, 250, 350].map((east) => zoneAt(eastward, east, 399)),
    [0, 1, 2, 3],
  );
  for (const zone of eastward) near(zone.areaHa, north.areaHa / 4, 0.06);
  const northward = zonesFrom({ grid: yieldGrid(north.boundary, (_, up) => (up > 0.7 ? 6 : 2)) }, north.boundary, 2);
  assert.deepEqual(
    [260, 300].map((up) => zoneAt(northward, 200, up)),
    [0, 1],
  );
});

test('zones follow soil samples, passing over blanks', () => {
  const positions = [50, 200, 350].map((up) => shifted(ORIGIN, 200, up));
  const zones = zonesFrom({ positions, values: [40, null, 10] }, north.boundary, 2);
  assert.deepEqual(
    [100, 300].map((up) => zoneAt(zones, 200, up)),
    [1, 0],
  );
});

test('an even layer gives one zone, and a layer of other ground gives none', () => {
  assert.equal(zonesFrom({ grid: yieldGrid(north.boundary, () => 4.2) }, north.boundary, 5).length, 1);
  assert.deepEqual(zonesFrom({ grid: yieldGrid(square(5000, 100)) }, north.boundary, 3), []);
});

test('zones cover their field exactly, and leave out its hole', () => {
  // prettier-ignore
  const rings = [[[0, 0], [500, 40], [430, 380], [200, 250], [10, 420]], [[100, 100], [160, 100], [160, 160], [100, 160]]];
  const boundary = { type: 'Polygon', coordinates: rings.map((ring) => outline(ORIGIN, ring).coordinates[0]) };
  const wave = fc.integer({ min: 1, max: 30 });
  const property = fc.property(wave, wave, fc.integer({ min: 2, max: 7 }), (a, b, count) => {
    const grid = yieldGrid(boundary, (x, y) => 4 + Math.sin(a * x + y) + Math.cos(b * y * x));
    const zones = zonesFrom({ grid }, boundary, count);
    near(
      zones.reduce((sum, zone) => sum + zone.areaHa, 0),
      areaHaOf(boundary),
      1e-4,
    );
    assert.equal(zoneAt(zones, 130, 130), -1);
  });
  fc.assert(property, { seed: 7, numRuns: 8 });
});

test('totals are weighted by area, and count only the field', () => {
  const map = halves();
  near(summarise(map.rates, 0, spreadOver(map, north)).mean, 125);

  const halfOn = spreadOver(map, fieldOf(square(200, 400)));
  near(halfOn.coverage, 0.5, 0.005);
  near(summarise(map.rates, 0, halfOn).mean, 62.5, 0.005);

  const elsewhere = spreadOver(map, fieldOf(square(900, 100)));
  assert.equal(elsewhere.coverage, 0);
  near(elsewhere.areaHa, north.areaHa);
});

test('a grid turned into polygons keeps every cell', () => {
  const frame = { west: 15, south: 48, cellWidth: 1e-4, cellHeight: 1e-4, columns: 5, rows: 4 };
  const property = fc.property(fc.array(fc.integer({ min: -1, max: 1 }), { minLength: 20, maxLength: 20 }), (cells) => {
    const patches = patchesOf({ grid: { ...frame, cells } });
    const painted = rasterise({ boundaries: patches.map((patch) => patch.boundary) }, frame);
    assert.deepEqual(
      painted.cells.map((patch) => patches[patch]?.zone ?? -1),
      cells,
    );
  });
  fc.assert(property, { seed: 2 });
});

test('a very detailed map is drawn with a bounded number of shapes', () => {
  const frame = cellsOver(extentOf(north.boundary), 2, 100_000);
  const cells = Array.from({ length: frame.columns * frame.rows }, (_, cell) => (cell * cell) % 97);
  const { length } = colouredZones(
    { rates: Array.from({ length: 97 }, (_, zone) => [zone]), grid: { ...frame, cells } },
    0,
  );
  assert.ok(length > 100 && length <= 1000);
});

const line = (productId, rate, unit, rest = {}) => ({
  productId,
  rate,
  unit,
  overrideReason: '',
  costPerUnit: null,
  ...rest,
});
const fileOf = (rate, rest = {}) => ({
  jobId: 'job',
  fieldId: 'north',
  createdAt: '1',
  overrideReason: '',
  rates: [fileRate(rate)],
  ...rest,
});
const products = {
  weedaway: { name: 'Weedaway', unit: 'L/ha', labelMinRate: 1, labelMaxRate: 2, cropLabels: [] },
  bait: { name: 'Slug bait', method: 'spread' },
};
const productOf = (id) => products[id];
const ratesOf = (lines) => lines.map(({ rate, unit }) => `${rate} ${unit}`);

test('an actual starts from the newest prescription of its own field, in the line’s unit', () => {
  const job = {
    id: 'job',
    waterRateLha: null,
    lines: [line('urea', 0.1, 't/ha'), line('zinc', 2, 'kg/ha'), line('urea', 5, 'kg/ha')],
  };
  const files = [
    fileOf({ productId: 'urea', mean: 90 }),
    fileOf({ productId: 'urea' }, { createdAt: '2', overrideReason: 'Permit 12' }),
    fileOf({ productId: 'urea', mean: 1 }, { createdAt: '3', jobId: 'other' }),
  ];
  const lines = linesFromPrescriptions(job, 'north', files, productOf);
  assert.deepEqual(ratesOf(lines), ['0.125 t/ha', '2 kg/ha']);
  assert.equal(lines[0].overrideReason, 'Permit 12');
  assert.deepEqual(linesFromPrescriptions(job, 'south', files, productOf), job.lines);
});

test('varying the tank mix scales every product in it', () => {
  const lines = [line('weedaway', 1.5, 'L/ha', { costPerUnit: 10, costUnit: 'L' }), line('wetter', 0.2, '% v/v')];
  const job = { id: 'job', waterRateLha: 100, lines };
  const files = [fileOf({ unit: 'L/ha', mixedProductIds: ['weedaway', 'wetter'] })];
  assert.deepEqual(ratesOf(linesFromPrescriptions(job, 'north', files, productOf)), ['1.875 L/ha', '0.2 % v/v']);
  assert.equal(waterFromPrescriptions(job, 'north', files, productOf), 125);

  const usage = usageOf(files[0].rates[0], 10, job, null, productOf);
  assert.deepEqual(
    usage.map(({ highest, check, total, cost }) => [highest.rate, check, total.value, cost]),
    [
      [2.25, 'above', 18.75, 187.5],
      [0.2, 'unknown', 2.5, null],
    ],
  );
});

test('varying the tank mix leaves seed and spread products at their own rates', () => {
  const lines = [
    line('weedaway', 1.5, 'L/ha'),
    line('urea', 100, 'kg/ha'),
    line('bait', 4, 'kg/ha'),
    line('maize', 80000, 'seeds/ha'),
  ];
  const files = [fileOf({ unit: 'L/ha', mixedProductIds: lines.map(({ productId }) => productId) })];
  const started = linesFromPrescriptions({ id: 'job', waterRateLha: 100, lines }, 'north', files, productOf);
  assert.deepEqual(ratesOf(started), ['1.875 L/ha', '100 kg/ha', '4 kg/ha', '80000 seeds/ha']);
});

test('two lines of one product in a tank mix are checked together', () => {
  const job = { waterRateLha: 100, lines: [line('weedaway', 1, 'L/ha'), line('weedaway', 800, 'mL/ha')] };
  const usage = usageOf(fileRate({ unit: 'L/ha', mixedProductIds: ['weedaway'] }), 10, job, null, productOf);
  assert.deepEqual(
    usage.map(({ check }) => check),
    ['above', 'above'],
  );
});
