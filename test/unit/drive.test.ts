import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { enclose, handOf, offsetField } from '../../domain/geometry/enclose';
import { isAccurate, trackOf } from '../../domain/geometry/track';
import { Refusal } from '../../domain/refusal';
import { traceStore } from '../../src/screens/fields/drive/trace-store';
import { Shelf } from '../../src/store/shelf';
import { along, ground, route } from '../support/ground';

const drive = (corners: string) => along(route(corners));
const lap = drive('0,0 100,0 100,100 0,100 0,0');

/** One fix a second, with a pause between stretches. */
function record(...stretches) {
  let at = 0;
  return stretches.flatMap((stretch, index) =>
    stretch.map(([x, y], step) => ({
      position: ground(x, y),
      at: (at += 1000),
      ...(index && !step && { resumed: true }),
    })),
  );
}

function fieldOf(points, { side = 'outward', distanceM = 0, joined = [] } = {}) {
  const { path, gaps } = trackOf(points, joined);
  const { inside, clockwise } = enclose(path);
  return { ...offsetField(inside, { side, distanceM }), gaps, clockwise };
}

const near = (actual, expected, within) =>
  assert.ok(Math.abs(actual - expected) <= within, `${actual}, not ${expected}`);

for (const [way, points, outwardHand] of [
  ['anticlockwise', lap, 'right'],
  ['clockwise', [...lap].reverse(), 'left'],
]) {
  test(`a 100 m square driven ${way} is 1.43 ha 10 m outward and 0.64 ha inward`, () => {
    const outward = fieldOf(record(points), { distanceM: 10 });
    near(fieldOf(record(points)).areaHa, 1, 0.0001);
    near(outward.areaHa, 1.435, 0.005);
    near(fieldOf(record(points), { side: 'inward', distanceM: 10 }).areaHa, 0.64, 0.001);
    assert.equal(handOf('outward', outward.clockwise), outwardHand);
    assert.deepEqual(outward.gaps, []);
  });
}

test('an inward offset that swallows the field is refused', () => {
  assert.throws(() => fieldOf(record(lap), { side: 'inward', distanceM: 50 }), { code: 'offset_too_large' });
});

test('jitter at the gate, wobble on the way and overshoot still give about 1 ha', () => {
  const offsets = (metres, count) => {
    const offset = fc.integer({ min: -metres * 100, max: metres * 100 }).map((cm) => cm / 100);
    return fc.array(fc.tuple(offset, offset), { minLength: count, maxLength: count });
  };
  const overshoots = fc.constantFrom('5,0', '60,0', '100,0 100,70', '100,0 100,100 0,100 0,0');
  fc.assert(
    fc.property(offsets(3, 30), offsets(0.5, 200), overshoots, (jitter, wobble, overshoot) => {
      const driven = drive(`0,0 100,0 100,100 0,100 0,0 ${overshoot}`).map(([x, y], n) => [
        x + wobble[n][0],
        y + wobble[n][1],
      ]);
      near(fieldOf(record([...jitter, ...driven])).areaHa, 1, 0.02);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('reversing along a side, and passing the start in the middle of one, leave a plain square', () => {
  const { areaHa, boundary } = fieldOf(record(drive('50,0 110,0 100,0 100,100 0,100 0,0 70,0')));
  near(areaHa, 1, 0.001);
  assert.equal(boundary.coordinates[0].length, 5);
});

test('a looping turn on the headland adds no area', () => {
  near(fieldOf(record(drive('0,0 120,0 120,-20 100,-20 100,100 0,100 0,0'))).areaHa, 1, 0.001);
});

test('resuming further along the same side bridges the pause', () => {
  const square = fieldOf(record(drive('0,0 20,0'), drive('80,0 100,0 100,100 0,100 0,0')));
  near(square.areaHa, 1, 0.001);
  assert.deepEqual(
    square.gaps.map(({ cause, lengthM }) => [cause, Math.round(lengthM)]),
    [['pause', 60]],
  );
  near(fieldOf(record(drive('0,0 50,0'), drive('350,0 400,0 400,50 0,50 0,0'))).areaHa, 2, 0.001);
});

for (const backAt of ['30,0', '70,0']) {
  test(`resuming 200 m away and driving back to ${backAt} adds no area unless it is joined`, () => {
    const points = record(drive('0,0 30,0'), drive(`30,-200 90,-150 ${backAt} 100,0 100,100 0,100 0,0`));
    const { areaHa, gaps } = fieldOf(points);
    near(areaHa, 1, 0.001);
    assert.equal(gaps.length, 1);
    assert.deepEqual(gaps[0].wayBack[0], ground(30, -200));
    if (backAt === '70,0') near(fieldOf(points, { joined: [gaps[0].id] }).areaHa, 1.9, 0.001);
  });
}

test('90 seconds without a fix shows as a gap, and so does stopping short of the start', () => {
  const before = record(drive('0,0 50,0'));
  const after = record(drive('450,0 500,0 500,300 0,300')).map((point) => ({ ...point, at: point.at + 100_000 }));
  assert.deepEqual(
    fieldOf([...before, ...after]).gaps.map(({ cause, lengthM }) => `${cause} ${Math.round(lengthM)}`),
    ['signal 400', 'finish 300'],
  );
});

test('two points, a 9 m square and a figure of eight are refused, each with its reason', () => {
  assert.throws(() => fieldOf(record(route('0,0 100,0'))), { code: 'boundary_too_few_points' });
  assert.throws(() => fieldOf(record(drive('0,0 9,0 9,9 0,9 0,0'))), { code: 'boundary_too_small' });
  for (const eight of ['0,0 100,100 100,0 0,100 0,0', '50,50 100,100 100,0 0,100 0,0 50,50']) {
    assert.throws(() => fieldOf(record(drive(eight))), { code: 'boundary_crosses_itself' });
  }
});

test('any scribble gives a field or a refusal', () => {
  const metres = fc.integer({ min: 0, max: 12 }).map((step) => step * 20);
  const stretches = fc.array(fc.array(fc.tuple(metres, metres), { maxLength: 12 }), { maxLength: 3 });
  fc.assert(
    fc.property(stretches, fc.constantFrom('inward', 'outward'), fc.nat(50), (driven, side, distanceM) => {
      try {
        return fieldOf(record(...driven), { side, distanceM }).areaHa >= 0.01;
      } catch (error) {
        return error instanceof Refusal;
      }
    }),
    { seed: 11, numRuns: 1000 },
  );
});

test('fixes worse than 15 m, or of unknown accuracy, are not used', () => {
  assert.deepEqual([3, 15, 15.1, null, -1].map(isAccurate), [true, true, false, false, false]);
});

test('a trace is read back whole after the app is killed, even if a write once failed', async () => {
  const values = new Map();
  let full = false;
  const storage = {
    keys: async () => [...values.keys()],
    read: async (keys) => keys.map((key) => values.get(key)),
    write: async (key, value) => (full ? Promise.reject(new Error('disk full')) : void values.set(key, value)),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  const reopen = async () => traceStore(await Shelf.open(storage, 'ann'), 'farm');
  const points = record(drive('0,0 995,0'));
  const store = await reopen();
  for (let count = 1; count <= points.length; count++) {
    full = count > 95 && count < 105;
    await store.savePoints(points.slice(0, count)).catch(() => {});
  }

  assert.equal(points.length, 200);
  assert.deepEqual((await (await reopen()).load()).points, points);
  await store.clearPoints(points.length);
  assert.equal(values.size, 0);
});
