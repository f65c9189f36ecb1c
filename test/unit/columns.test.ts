import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { fromColumn, toColumn } from '../../domain/sync/columns';
import { BLOCK_BREAK, BLOCK_RECORDS, jsonArray, packedList, recordsIn } from '../../domain/sync/list-text';
import { square } from '../support/farm';

const viaText = (value) => JSON.parse(JSON.stringify(value));

/** Few names and values, so that shapes repeat and nearly repeat as they do in records. */
const { value: alike } = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(null, true, 0, 1, 2.5, '', '0', 'plain', 'array'),
    fc.array(tie('value'), { maxLength: 4 }),
    fc.dictionary(fc.constantFrom('0', 'a', 'b', 'a,b', 'same', '__proto__'), tie('value'), { maxKeys: 3 }),
  ),
}));

describe('records written as columns', () => {
  for (const [name, value] of Object.entries({ 'any JSON': fc.jsonValue(), 'values that are alike': alike })) {
    it(`gives back ${name} exactly, with properties in order`, () => {
      fc.assert(
        fc.property(fc.array(value, { maxLength: 40, size: 'max' }).map(viaText), (values) => {
          const back = fromColumn(viaText(toColumn(values)), values.length);
          assert.equal(JSON.stringify(back), JSON.stringify(values));
        }),
        { numRuns: 1000 },
      );
    });
  }

  const records = Array.from({ length: 2 * BLOCK_RECORDS + 1 }, (_, index) => ({
    id: String(index),
    notes: `Tab\t, line\n, "}]" and 🌾 ${index % 3}`,
    spray: index % 5 ? null : { crop: 'Wheat' },
    lines: Array.from({ length: index % 4 }, (__, line) => ({ rate: line / 3, unit: 'L/ha' })),
  }));
  const texts = records.map((record) => JSON.stringify(record));

  it('gives each field a boundary that keeps its identity and survives a copy', () => {
    const fields = Array.from({ length: 6 }, (_, index) => ({
      id: String(index),
      boundary: square(index % 2, 100),
      areaHa: 1,
    }));
    const read = recordsIn(packedList(fields.map((field) => JSON.stringify(field))));
    assert.equal(JSON.stringify(read), JSON.stringify(fields));
    assert.equal({ ...read[0] }.boundary, read[0].boundary);
    assert.deepEqual(recordsIn(packedList(read)), fields);
  });

  it('leaves out an undefined property, as JSON does', () => {
    const products = Array.from({ length: 6 }, (_, index) => ({ id: String(index), costCurrency: undefined }));
    assert.deepEqual(recordsIn(packedList(products)), viaText(products));
  });

  it('reads a list whole, cut at its breaks, or never packed', () => {
    const parts = packedList(texts).split(BLOCK_BREAK);
    assert.equal(parts.length, 3);
    assert.deepEqual(parts.flatMap(recordsIn), records);
    assert.deepEqual(recordsIn(packedList(texts)), records);
    assert.deepEqual(recordsIn(jsonArray(texts)), records);
    assert.deepEqual(recordsIn(packedList([])), []);
  });
});
