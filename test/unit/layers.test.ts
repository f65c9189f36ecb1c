import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { PNG } from 'pngjs';
import { clipperOf } from '../../backend/src/layers/clip';
import { paintGrid } from '../../backend/src/layers/make/image';
import { readPoints } from '../../backend/src/layers/read';
import { markByte, readPlain } from '../../backend/src/layers/read/decimal';
import { positionsOver } from '../../dev/demo/harvest';
import { outline } from '../../dev/demo/tools';
import { rgbAt } from '../../domain/colour-scale';
import { contains, extentOf } from '../../domain/geometry/boundary';
import { yieldsFromLayers } from '../../domain/layers/field-yield';
import { decodeLayer, encodeLayer } from '../../domain/layers/file';
import { frameOver, maskOf } from '../../domain/layers/grid';
import { colourRange, histogram } from '../../domain/layers/spread';
import { pointShapefile } from '../support/layer-files';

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

const wedge = (east: number, side: number) =>
  outline(
    [10, 50],
    [
      [east, 1],
      [east + side, 1],
      [east, Math.abs(side) + 1],
    ],
  );

test('each field in turn gets just the points inside it, of a harvest or of a few samples', () => {
  for (const spacing of [10, 30]) {
    const positions = positionsOver(wedge(0, 1200), spacing);
    const [longitudes, latitudes] = [0, 1].map((axis) => Float64Array.from(positions, (position) => position[axis]));
    const rowsInside = clipperOf({ longitudes, latitudes });
    const counts = [wedge(2, 403), wedge(402, -307), wedge(202, 603), wedge(5000, 100)].map((field) => {
      const expected = positions.flatMap((position, row) => (contains(field, position) ? row : []));
      assert.deepEqual([...rowsInside(field)], expected);
      return expected.length;
    });
    assert.deepEqual(counts.map(Boolean), [true, true, true, false]);
  }
});

test("a grid's picture has the scale's colours, and is clear over a gap and outside the field", () => {
  const field = wedge(0, 100);
  const values = Float32Array.of(2, 2, 2, 2, 2, 2, 8, NaN, 2);
  const image = paintGrid({ bounds: extentOf(field), columns: 3, rows: 3, values }, field);
  const { width, height, data } = PNG.sync.read(Buffer.from(image));
  const pixel = (x: number, y: number) => [...data.subarray(4 * (y * width + x)).subarray(0, 4)];
  assert.deepEqual([width, height], [24, 24]);
  assert.deepEqual(pixel(0, 5), [...rgbAt(0), 255]);
  assert.deepEqual(pixel(0, 23), [...rgbAt(1), 255]);
  assert.deepEqual([pixel(12, 22)[3], pixel(23, 0)[3]], [0, 0]);
});

function plain(text: string, mark) {
  const [bytes, values] = [Buffer.from(`7${text}7`), Float64Array.of(7)];
  return readPlain(bytes, 1, bytes.length - 1, markByte(mark), values, 0) ? values[0] : undefined;
}

test('a plain decimal reads exactly as Number reads it', () => {
  const digits = (most: number) => fc.string({ unit: fc.constantFrom(...'0123456789'), maxLength: most, size: 'max' });
  const anyDigits = fc.tuple(digits(12), digits(20)).map(([whole, part]) => `${whole || 0}.${part}`);
  // Those that lie halfway between two numbers, or all but, are the hardest to round.
  const halfway = fc
    .tuple(fc.noBias(fc.bigInt(2n ** 52n, 2n ** 53n)), fc.bigInt(0n, 56n), fc.bigInt(0n, 1n))
    .map(([bits, shift, nudge]) => String(((((2n * bits + 1n) * 10n ** 20n) << shift) >> 64n) + nudge))
    .map((scaled) => scaled.padStart(21, '0').replace(/\d{20}$/, '.$&'));
  fc.assert(
    fc.property(fc.constantFrom('', '-'), fc.oneof(anyDigits, halfway), (sign, unsigned) => {
      const text = sign + unsigned.slice(0, 24);
      assert.equal(plain(text, '.'), Number(text));
      assert.equal(plain(`  ${text.replace('.', ',')} `, ','), Number(text));
    }),
    { numRuns: 20_000 },
  );
});

test('a blank or a word is plainly no number, and any other spelling is left for the full reader', () => {
  for (const text of ['', '  ', '****', 'Wheat', ' F1']) assert.equal(plain(text, '.'), NaN);
  for (const text of ['-', '.', '1,500', '1.2.3', '1-2', '1e3', '1ı', '1 500', '<2', '−1', '+1', '9'.repeat(25)]) {
    assert.equal(plain(text, '.'), undefined);
  }
  assert.equal(plain('1.500', null), undefined);
});

const rowNumbers = Array.from({ length: 30_000 }, (_, row) => row);
const longHarvest = pointShapefile([
  ['x', 'y', 'Yield', 'Zn', 'Load'],
  ...rowNumbers.map((n) => [1, 2, n, `${n}`, `L${n}`]),
]);

test("a shapefile's table that unpacks in several parts loses no row between them", async () => {
  for (const level of [0, 1]) {
    const { columns, textAt } = await readPoints(zipSync(longHarvest, { level }), 'harvest.zip');
    assert.deepEqual(
      columns.map(({ values }) => [...values]),
      [rowNumbers, rowNumbers, rowNumbers.map(() => NaN)],
    );
    assert.equal(textAt('Load', 29_999), 'L29999');
  }
});

test("a shapefile's table is refused if its checksum, packed size or size is not as the zip declares", async () => {
  for (const offset of [16, 20, 24]) {
    const dbf = Buffer.concat([longHarvest['harvest.dbf'], Buffer.alloc(100)]);
    const zip = Buffer.from(zipSync({ ...longHarvest, 'harvest.dbf': dbf }, { level: 1 }));
    const at = zip.lastIndexOf('PK\x01\x02') + offset;
    zip.writeUInt32LE(zip.readUInt32LE(at) - 50, at);
    await assert.rejects(readPoints(zip, 'harvest.zip'), { code: 'zip_damaged' });
  }
});

test('a grid reads back with its gaps, and a foreign file is refused', () => {
  const data = {
    kind: 'yield',
    grid: { bounds: [1, 2, 3, 4], columns: 2, rows: 2, values: Float32Array.of(0.07, NaN, 4.25, 180) },
  };
  assert.deepEqual(decodeLayer(encodeLayer(data, gzipSync)), data);
  for (const bytes of [new Uint8Array(), Buffer.from('%PDF-1.7'), encodeLayer(data, gzipSync).slice(0, 40)]) {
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
