import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { repeatedTreatment } from '../../domain/labels/rotation';

describe('the same mode-of-action group twice running', () => {
  for (const [group, latestFirst, repeats] of [
    ['9', ['Group 9'], true],
    ['h9', ['HRAC 9'], true],
    ['F11', ['FRAC 3 + 11'], true],
    ['Grupo 3 y 11', ['11'], true],
    ['I1A', ['1a inseticida'], true],
    ['H9', ['F3', 'H9'], true],
    ['H9', ['H4', 'H9'], false],
    ['H3', ['Group 3 fungicide'], false],
    ['Group 1', ['Group 11'], false],
    ['', [''], false],
  ] as const) {
    it(`${repeats ? 'is' : 'is not'} "${group}" after ${JSON.stringify(latestFirst)}`, () => {
      const earlier = latestFirst.map((modeOfAction) => ({ job: { lines: [{ product: { modeOfAction } }] } }));
      assert.equal(!!repeatedTreatment(group, earlier), repeats);
    });
  }
});
