import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import fc from 'fast-check';
import { readProducts } from '../../backend/src/products/read';
import { readPayload } from '../../domain/records/validate';
import { Refusal } from '../../domain/refusal';
import { startTestBackend } from '../support/backend';
import { makeFarm, makeUser } from '../support/farm';
import { item, signIn } from '../support/http';
import { workbook } from '../support/workbook';

const FILE = 'Name,Max rate,Price\nThistlebane,700 mL/ha,$21/L\nGreenlift,,\nBroken,plenty,';
const sheet = workbook([
  ['Name', 'Max (L/ha)'],
  ['Thistlebane', 2],
]);

describe('POST /farms/:id/imports/products', () => {
  let backend, farm, client, route;
  const upload = (bytes, fields?) => client.upload(route, 'products.csv', bytes, fields);
  before(async () => {
    backend = await startTestBackend();
    farm = await makeFarm(backend);
    client = await signIn(backend.url, farm.users.grower);
    route = `/farms/${farm.id}/imports/products`;
  });
  after(() => backend.stop());

  it('changes no record, and answers with products that can be pushed as they are', async () => {
    const { body } = await upload(FILE);
    assert.deepEqual(
      body.skipped.map(({ row, reason }) => [row, reason]),
      [[4, '“plenty” is not a usable value for “Max rate”.']],
    );
    assert.equal((await farm.stored('product')).length, 1);
    const results = await client.push(...body.products.map((product) => item(farm.id, 'product', product)));
    assert.deepEqual(
      results.map(({ status }) => status),
      ['ok', 'ok'],
    );
  });

  it('is closed to staff and unknown to outsiders', async () => {
    const statusFor = async (user) =>
      (await (await signIn(backend.url, user)).upload(route, 'products.csv', FILE)).status;
    assert.deepEqual(
      [await statusFor(farm.users.staff), await statusFor(await makeUser(backend, 'Outsider'))],
      [403, 404],
    );
  });

  it('names the cause when it cannot use a file', async () => {
    const huge = Buffer.from(sheet);
    huge.writeUInt32LE(2 ** 30, huge.lastIndexOf('PK\x01\x02') + 24);
    for (const [bytes, status, code, fields] of [
      ['', 422, 'table_empty'],
      ['Name,Price\n', 422, 'table_empty'],
      ['Stuff,Most\nA,2', 422, 'products_no_names'],
      ['Name,Price\n"A,2\nB,3', 422, 'table_quotes'],
      [Buffer.from('Nome;Preço\nÓleo;2', 'latin1'), 422, 'products_not_utf8'],
      [Buffer.from(FILE, 'utf16le'), 422, 'table_unreadable'],
      [sheet.subarray(0, 300), 422, 'zip_damaged'],
      [huge, 413, 'zip_too_large'],
      [workbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'), 413, 'sheet_too_large'],
      [`Name\n${'A\n'.repeat(50_001)}`, 413, 'table_too_large'],
      [`Name\n${Array.from({ length: 5001 }, (_, index) => `P${index}`).join('\n')}`, 413, 'products_too_many'],
      [Buffer.alloc(11 * 2 ** 20, 'a'), 413, 'file_too_large'],
      [FILE, 400, 'bad_request', { columns: 'name,colour' }],
    ]) {
      const reply = await upload(bytes, fields);
      assert.deepEqual([reply.status, reply.body.error?.code], [status, code]);
    }
  });

  // prettier-ignore
  const pieces = ['1', '0', '2,5', '1.500', '1e99', '9'.repeat(30), '-', ' ', ' to ', '/', '%', '$', 'R$', 'L', 'kg/ha', 'L/ha', 'bags/ac', '100 L', 'days', '(', 'Wheat', '__proto__', 'constructor'];
  // prettier-ignore
  const headings = ['Unit', 'Min', 'Max (L/ha)', 'Rate', 'Price', 'Price unit', 'Crop', 'REI', 'WHP', 'Uses', 'Season max', 'Seeds per bag'];
  const cell = fc.oneof(
    fc.constant(''),
    fc.array(fc.constantFrom(...pieces), { maxLength: 3 }).map((parts) => parts.join('')),
    fc.nat(50),
    fc.double(),
    fc.string({ unit: 'grapheme' }),
  );
  const tables = fc
    .shuffledSubarray(headings, { maxLength: 4 })
    .chain((header) =>
      fc
        .array(fc.tuple(fc.constantFrom('A', 'B', ''), ...header.map(() => cell)))
        .map((rows) => [['Name', ...header], ...rows]),
    );
  const anyFile = fc.oneof(
    { weight: 4, arbitrary: tables.map((rows) => Buffer.from(rows.map((row) => row.join(';')).join('\n'))) },
    tables.map((rows) => workbook(rows)),
    fc.string().map((xml) => workbook(xml)),
    fc.uint8Array({ maxLength: 200 }),
    fc.tuple(fc.nat(sheet.length - 1), fc.nat(255)).map(([at, byte]) => sheet.with(at, byte)),
  );

  it('reads any input as valid products or a refusal', async () => {
    let read = 0;
    const property = fc.asyncProperty(anyFile, async (bytes) => {
      const preview = await readProducts(bytes).catch((error) => assert.ok(error instanceof Refusal, error));
      for (const product of preview?.products ?? []) read += Number(!!readPayload('product', product));
    });
    await fc.assert(property, { seed: 4, numRuns: 2000 });
    assert.ok(read > 500, `only ${read} products were read`);
  });

  it('answers no input with a 500', async () => {
    const property = fc.asyncProperty(anyFile, async (bytes) => (await upload(bytes)).status < 429);
    await fc.assert(property, { seed: 5, numRuns: 60 });
  });
});
