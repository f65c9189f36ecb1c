import assert from 'node:assert/strict';
import { test } from 'node:test';
import { colourFor, NO_DATA_COLOUR, rgbAt } from '../../domain/colour-scale';
import { cornersOf } from '../../domain/geometry/boundary';
import { metresBetween } from '../../domain/geometry/plane';
import { metresPerPoint, regionFitting, viewportOf } from '../../domain/geometry/viewport';
import { clusterPins } from '../../src/screens/map/scene/clusters';
import { fieldAt } from '../../src/screens/map/scene/hit';
import { labelsInView } from '../../src/screens/map/scene/labels';
import { fieldShapes, shapesInView } from '../../src/screens/map/scene/shapes';
import { ground, polygon, ring, squareRing } from '../support/ground';

const size = { width: 400, height: 400 };
const noInsets = { top: 0, right: 0, bottom: 0, left: 0 };
const viewOf = (metres) =>
  viewportOf(regionFitting([...ground(0, 0), ...ground(metres, metres)], size, noInsets), size);

const fields = Array.from({ length: 400 }, (_, n) => ({
  id: String(n),
  name: `Field ${n}`,
  boundary: polygon(squareRing(480, (n % 20) * 500, Math.floor(n / 20) * 500)),
}));

test('a fitted view has the scale of what it shows', () => {
  assert.ok(Math.abs(metresPerPoint(-34.73, viewOf(2000).zoom) - 5) < 0.05);
});

test('only the shapes near the view are drawn, and unchanged ones are the same objects', () => {
  const drawn = shapesInView(fieldShapes(fields, false), viewOf(900));
  assert.deepEqual(
    drawn.map(({ id }) => Number(id)),
    [0, 1, 2, 20, 21, 22, 40, 41, 42],
  );
  assert.equal(shapesInView(fieldShapes([...fields], false), viewOf(901))[0], drawn[0]);
});

test('a detailed outline has fewer corners from further away', () => {
  const circle = Array.from({ length: 2000 }, (_, n) =>
    [Math.cos, Math.sin].map((wave) => 400 + 400 * wave((n * Math.PI) / 1000)),
  );
  const shapes = fieldShapes([{ id: 'pivot', boundary: polygon(ring(...circle)) }], false);
  const [close, far] = [800, 20_000].map(
    (metres) => cornersOf(shapesInView(shapes, viewOf(metres))[0].boundary).length,
  );
  assert.ok(far >= 5 && far < close / 2 && close < 200, `${close} and ${far} corners`);
});

test('names are written where there is room, and the chosen field’s always', () => {
  const named = (metres, chosen = []) =>
    labelsInView(fields, new Set(chosen), [], viewOf(metres)).map(({ field }) => field.id);
  assert.deepEqual(named(980).sort(), ['0', '1', '20', '21']);
  assert.deepEqual(named(10_000, ['45']), ['45']);
});

test('2,000 pins become a few groups that still count them all', () => {
  const pins = Array.from({ length: 2000 }, (_, n) => ({
    id: String(n),
    position: ground((n % 50) * 200, Math.floor(n / 50) * 250),
  }));
  const groups = clusterPins(pins)(viewOf(10_000));
  assert.ok(groups.length < 40, `${groups.length} groups`);
  assert.equal(groups.flatMap((group) => group.pins()).length, 2000);
});

test('a pin’s exact place is worked out only from close by, or when it stands alone', () => {
  const asked = new Set();
  const pins = Array.from({ length: 300 }, (_, n) => ({
    id: String(n),
    near: ground(n ? 500 : 30_000, 500),
    get position() {
      asked.add(n);
      return ground(n ? 500 : 30_000, 700);
    },
  }));
  const groupsIn = clusterPins(pins);
  assert.deepEqual(groupsIn(viewOf(40_000)).find(({ count }) => count === 1).position, ground(30_000, 700));
  assert.equal(asked.size, 1);
  assert.ok(metresBetween(groupsIn(viewOf(1000))[0].position, ground(500, 700)) < 5);
});

test('a press finds the field in a hole, and a tiny field beside it', () => {
  const outer = { id: 'outer', boundary: polygon(squareRing(900), squareRing(300, 300, 300)) };
  const plot = { id: 'plot', boundary: polygon(squareRing(12, 320, 320)) };
  const at = (east, north) => fieldAt([outer, plot], ground(east, north), viewOf(900).zoom)?.id;
  assert.deepEqual([at(100, 100), at(325, 325), at(345, 345), at(550, 550)], ['outer', 'plot', 'plot', undefined]);
});

test('the colour scale darkens steadily, so its order needs no colour vision', () => {
  const lightness = Array.from({ length: 21 }, (_, step) => {
    const [red, green, blue] = rgbAt(step / 20).map((channel) => (channel / 255) ** 2.2);
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  });
  assert.deepEqual(
    lightness,
    [...lightness].sort((a, b) => b - a),
  );
  assert.deepEqual(
    [null, -5, 9].map((value) => colourFor(value, -5, 9)),
    [NO_DATA_COLOUR, '#fde725', '#46327e'],
  );
});
