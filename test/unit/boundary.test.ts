import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contains, pointInside } from '../../domain/geometry/boundary';
import { moveCorner, removeCorner, sketchBoundary, sketchOf } from '../../domain/geometry/corners';
import { measureField } from '../../domain/geometry/measure';
import { groundClash } from '../../domain/imports/boundaries';
import { ground, polygon, ring, route, squareRing } from '../support/ground';

const hectares = (boundary) => Number(measureField(boundary).areaHa.toFixed(3));
const parts = (...rings) => ({ type: 'MultiPolygon', coordinates: rings.map((each) => [each]) });
const through = (corners) => ring(...route(corners));
const holed = polygon(squareRing(200), squareRing(50, 75, 75));

test('area leaves out holes and adds up parts, whichever way the rings run', () => {
  assert.equal(hectares(holed), 3.75);
  assert.equal(hectares(polygon(squareRing(200).reverse(), squareRing(50, 75, 75))), 3.75);
  assert.equal(hectares(parts(squareRing(100), squareRing(100, 100).reverse())), 2);
  assert.equal(hectares({ type: 'MultiPolygon', coordinates: [holed.coordinates, [squareRing(10, 90, 90)]] }), 3.76);
});

test('a ring that is not closed is closed', () => {
  const { boundary, areaHa } = measureField(polygon(through('0,0 100,0 0,100').slice(0, -1)));
  assert.deepEqual(boundary, polygon(through('0,0 100,0 0,100')));
  assert.equal(areaHa.toFixed(3), '0.500');
});

const tangles = {
  'a bow tie': polygon(through('0,0 100,100 100,0 0,100')),
  'an uneven bow tie': polygon(through('0,0 300,60 300,0 0,300')),
  'a bow tie that crosses at a corner': polygon(through('0,0 50,50 200,200 200,-100 50,50 0,100')),
  'a ring that goes round twice': polygon([...squareRing(100), ...squareRing(100)]),
  'overlapping parts': parts(squareRing(100), squareRing(100, 50)),
  'the same part twice': parts(squareRing(100), squareRing(100)),
  'a hole outside its part': polygon(squareRing(200), squareRing(50, 300)),
  'overlapping holes': polygon(squareRing(200), squareRing(50, 20, 20), squareRing(50, 40, 40)),
};
for (const [name, boundary] of Object.entries(tangles)) {
  test(`${name} is refused, since its area would be wrong`, () => {
    assert.throws(() => measureField(boundary), { code: 'boundary_crosses_itself' });
  });
}

test('the point inside a field avoids its hole and its bends', () => {
  const horseshoe = polygon(through('0,0 300,0 300,300 250,300 250,50 50,50 50,300 0,300'));
  assert.equal(contains(holed, ground(100, 100)), false);
  for (const boundary of [holed, horseshoe]) assert.ok(contains(boundary, pointInside(boundary)));
});

test('moving a corner keeps the hole, and a hole goes once it has too few corners', () => {
  const moved = moveCorner(sketchOf(holed), { part: 0, ring: 0, index: 0 }, ground(-100, 0));
  assert.equal(hectares(sketchBoundary(moved)), 4.75);
  const inHole = { part: 0, ring: 1, index: 0 };
  assert.equal(hectares(sketchBoundary(removeCorner(removeCorner(moved, inHole), inHole))), 5);
});

test('a shape is told apart as the same field, an overlap or a neighbour', () => {
  const existing = [{ name: 'Home', ...measureField(polygon(squareRing(200))) }];
  const kindOf = (outer) => groundClash(measureField(polygon(outer)), existing)?.kind;
  assert.deepEqual([squareRing(198, 3), squareRing(100), squareRing(200, 200)].map(kindOf), [
    'same',
    'overlap',
    undefined,
  ]);
});
