import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { CsvRows } from '../../backend/src/tables/csv';
import { cellsIn, openTable } from '../../backend/src/tables/read';

async function rowsOf(text: string) {
  const rows = [];
  const row = await openTable(Buffer.from(text));
  while (row.advance()) rows.push([row.number, ...cellsIn(row)]);
  return rows;
}

test('any text splits into the cells that Papa Parse finds, and has a stray quote just when that says so', () => {
  const unit = fc.constantFrom(',', ',', '"', '""', '"a,\r\nb"', '\n', '\r\n', '\r', ' ', '\u00a0', ';', 'é', '1.5');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 20, size: 'max' }), (start) => {
      const text = `${start}\nend`;
      const { data, errors } = Papa.parse(text.replace(/\r\n?/g, '\n'), { delimiter: ',', newline: '\n' });
      const row = new CsvRows(Buffer.from(text), ','.charCodeAt(0));
      const rows = [];
      while (row.splitNext() && !row.hasStrayQuote) rows.push(cellsIn(row));
      assert.equal(row.hasStrayQuote, errors.length > 0);
      assert.deepEqual(rows, data.slice(0, errors[0]?.row));
    }),
    { numRuns: 5000 },
  );
});

test('the separator is found past a byte order mark, a title, quotes and decimal commas', async () => {
  for (const separator of '\t;|,') {
    const lines = ['\ufeff"Harvest, 2026"', ' _\u00a0_""', '"a;b"_"c"_d', '"1,5"_"2,5"_'];
    assert.deepEqual(await rowsOf(lines.join('\r\n').replaceAll('_', separator)), [
      [1, 'Harvest, 2026'],
      [3, 'a;b', 'c', 'd'],
      [4, '1,5', '2,5', ''],
    ]);
  }
});

test('a file may end with a closing quote, but not inside one', async () => {
  assert.deepEqual(await rowsOf('a,"b"'), [[1, 'a', 'b']]);
  for (const text of ['a,b\nc,"', 'a,b\nc,"d""']) {
    await assert.rejects(rowsOf(text), { code: 'table_quotes', params: { row: 2 } });
  }
});

test('an endless row is refused', () => assert.rejects(rowsOf(','.repeat(2e6)), { code: 'table_unreadable' }));
