import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decimalInText } from '../../backend/src/layers/read/decimal';
import { outline } from '../../dev/demo/tools';
import { contains } from '../../domain/geometry/boundary';
import { yieldsFromLayers } from '../../domain/layers/field-yield';
import { decodeLayer, encodeLayer } from '../../domain/layers/file';
import { frameOver, maskOf } from '../../domain/layers/grid';
import { colourRange, histogram } from '../../domain/layers/spread';

test('a mask agrees with the exact test on a field with a hole and two parts', () => {
  const triangle = (east, north, side) =>
    outline(
      [10, 50],
      [
        [east, north],
        [east + side, north + 7],
        [east + 13, north + side],
      ],
    ).coordinates[0];
  const boundary = {
    type: 'MultiPolygon',
    coordinates: [[triangle(0, 0, 300), triangle(50, 50, 80)], [triangle(400, 20, 150)]],
  };
  const frame = frameOver(boundary, 5, 1e6);
  const [west, south, east, north] = frame.bounds;
  maskOf(frame, boundary).forEach((inside, cell) => {
    const x = west + (((cell % frame.columns) + 0.5) / frame.columns) * (east - west);
    const y = north - ((Math.floor(cell / frame.columns) + 0.5) / frame.rows) * (north - south);
    assert.equal(!!inside, contains(boundary, [x, y]));
  });
});

test('a plain decimal reads exactly as Number reads it, and nothing else reads at all', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^-?\d{1,5}(\.\d{0,8})?$/), (text) => {
      assert.equal(decimalInText(text, '.'), Number(text));
      assert.equal(decimalInText(text.replace('.', ','), ','), Number(text));
    }),
  );
  for (const text of ['', '-', '.', '1,500', '1.2.3', '1-2', '1e3', '1ı']) assert.equal(decimalInText(text, '.'), NaN);
  assert.equal(decimalInText('1.500', null), NaN);
});

test('a grid reads back with its gaps, and a foreign file is refused', () => {
  const data = {
    kind: 'yield',
    grid: { bounds: [1, 2, 3, 4], columns: 2, rows: 2, values: Float32Array.of(0.07, NaN, 4.25, 180) },
  };
  assert.deepEqual(decodeLayer(encodeLayer(data)), data);
  for (const bytes of [new Uint8Array(), Buffer.from('%PDF-1.7'), encodeLayer(data).slice(0, 40)]) {
    assert.throws(() => decodeLayer(bytes), { code: 'layer_file_unreadable' });
  }
});

test("a field's yield averages part harvests by area, and a later whole map replaces an earlier one", () => {
  const season = { id: 's', startDate: '2026-01-01', endDate: '2026-12-31' };
  const base = { fieldId: 'f', kind: 'yield', unit: 't/ha', seasonId: null, capturedOn: '2026-08-01', coverage: 1 };
  const yieldOf = (...layers) =>
    yieldsFromLayers(
      layers.map((layer, index) => ({ ...base, createdAt: String(index), ...layer })),
      season,
    ).get('f');
  assert.equal(yieldOf({ summaryValue: 2, coverage: 0.75 }, { summaryValue: 6, coverage: 0.25 }), 3);
  assert.equal(yieldOf({ summaryValue: 2 }, { summaryValue: 4, coverage: 0.95 }), 4);
  assert.equal(
    yieldOf({ summaryValue: 2, capturedOn: '2025-08-01' }, { summaryValue: 6, kind: 'sampling' }),
    undefined,
  );
  assert.equal(yieldOf({ summaryValue: 2, capturedOn: '2027-01-05', seasonId: 's' }), 2);
});

test('an outlier takes no colours from the rest, yet counts in the histogram', () => {
  const values = [...Array(50).fill(2), ...Array(49).fill(4), 90, null];
  assert.deepEqual(colourRange(values), { low: 2, high: 4 });
  assert.deepEqual(
    histogram(values, colourRange(values), 2).map(({ share }) => share),
    [0.5, 0.5],
  );
});
