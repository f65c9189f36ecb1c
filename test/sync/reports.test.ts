import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { actualFrom } from '../../domain/jobs/steps';
import { costsToDate, fieldEconomics } from '../../domain/money/economics';
import { writeCsv } from '../../domain/reports/csv';
import { writePdf } from '../../domain/reports/pdf/write-pdf';
import { applicationsIn, registerRows } from '../../domain/reports/register';
import { jobPaper } from '../../src/screens/audit/papers/job-paper';
import { marginCsv, marginPaper } from '../../src/screens/audit/papers/margin-report';
import { registerCsv } from '../../src/screens/audit/papers/register-csv';
import { registerPaper } from '../../src/screens/audit/papers/register-paper';
import { startTestBackend } from '../support/backend';
import { deskFor, wholeRegister } from '../support/desk';
import { openDevice } from '../support/device';
import { makeFarm } from '../support/farm';
import { readCsv, readPdf, stationery } from '../support/paper';
import { addControllerFile, fileRate } from '../support/prescriptions';

const NOTE = '=SUM(A1:A9) <b>bold</b> ) Tj (x -> y';

describe('documents made on a device', () => {
  let backend, farm, device;
  before(async () => {
    backend = await startTestBackend();
    farm = await makeFarm(backend);
    const [north, south] = farm.fieldIds;
    const wetterId = await farm.add('manager', 'product', { name: 'Adesão', unit: '% v/v', reentryHours: 4 });
    const apply = (fieldId, appliedOn, treatedAreaHa, rest) =>
      farm.add(
        'manager',
        'job',
        farm.job({ stage: 'actual', status: 'done', fieldIds: [fieldId], appliedOn, treatedAreaHa, ...rest }),
      );
    await apply(south, '2026-03-01', 8, {
      lines: [farm.line(1500, { unit: 'mL/ha' }), farm.line(0.25, { productId: wetterId, unit: '% v/v' })],
      waterRateLha: 100,
      notes: NOTE,
      spray: {
        startedAt: '2026-03-01T11:00:00Z',
        endedAt: '2026-03-01T13:30:00Z',
        applicator: 'Joa\u0303o Muñoz-Łęcki',
        windSpeedKmh: 16.09344,
        windDirection: 'W',
        temperatureC: -2.5,
      },
    });
    await apply(north, '2026-04-01', 10, { lines: [farm.line(2)] });
    await apply(north, '2026-04-02', 10, { status: 'draft' });
    const mistake = await apply(north, '2026-05-01', 10, {});
    device = await openDevice(backend.url, farm.users.manager, farm.id);
    await device.save('job', { id: mistake, status: 'cancelled', cancelReason: 'Wrong paddock' });
  });
  after(() => backend.stop());

  const desk = (...voice) => deskFor({ ...farm, timeZone: 'America/Sao_Paulo' }, device.table, ...voice);
  const print = async (paper) => readPdf(await writePdf(paper, stationery()));
  const printJob = (job) =>
    print(
      jobPaper(
        job,
        { fields: device.table('field').all(), assets: device.table('asset').all(), restrictions: new Map() },
        desk(),
      ),
    );
  const holds = (text: string, ...parts: string[]) =>
    parts.forEach((part) => assert.ok(text.includes(part), `${part}\n${text}`));
  function rows(narrowed = {}) {
    const filter = { ...wholeRegister, to: '2026-05-31', ...narrowed };
    return registerRows(applicationsIn(device.table('job').all(), filter), filter, desk().lookup);
  }

  it('narrows and sorts the register by date, field and product', () => {
    const listed = (filter) =>
      rows(filter).map(({ actual, field, facts }) => `${actual.appliedOn.slice(5)} ${field.name} ${facts.name}`);
    assert.deepEqual(listed({ from: '2026-04-01', to: '2026-04-02' }), ['04-01 North Weedaway']);
    assert.deepEqual(listed({ fieldId: farm.fieldIds[1], order: 'product' }), [
      '03-01 South Adesão',
      '03-01 South Weedaway',
    ]);
    assert.deepEqual(listed({ productId: farm.productId, order: 'field' }), [
      '04-01 North Weedaway',
      '05-01 North Weedaway',
      '03-01 South Weedaway',
    ]);
  });

  it('prints the register on the farm’s clock, with accents and notes as typed, and no voided record in a total', async () => {
    const { text } = await print(registerPaper({ rows: rows(), scope: '2026', undecided: 0 }, desk()));
    holds(
      text,
      'Fieldfare',
      'Weedaway – – 2 18 ha 32 L',
      'Adesão – – 1 8 ha 2 L',
      '08:00 – 10:30',
      'João Muñoz-Łęcki',
      NOTE,
    );
    holds(text, 'Wrong paddock Voided by Mia Manager', 'Not recorded: start time');
    assert.doesNotMatch(text, /\$/);
  });

  it('writes a CSV whose totals add up and whose notes stay text', () => {
    const table = readCsv(writeCsv(registerCsv(rows(), desk()), 'en'));
    assert.deepEqual(
      table.map((row) => [row.Product, row['Total product'], row['Total unit'], row.Status]),
      [
        ['Weedaway', '12', 'L', 'Applied'],
        ['Adesão', '2', 'L', 'Applied'],
        ['Weedaway', '20', 'L', 'Applied'],
        ['Weedaway', '', '', 'Voided'],
      ],
    );
    assert.equal(table[0].Notes, `'${NOTE}`);
    assert.equal(table[0]['Temperature (°C)'], '-2.5');
    assert.deepEqual([table[0]['Enter from'], table[1]['Enter from']], ['Unknown', 'Unknown']);
  });

  it('gives Brazilians semicolons and decimal commas, and Americans their own units', () => {
    const bytes = writeCsv(registerCsv(rows(), desk('pt-BR')), 'pt-BR');
    assert.deepEqual([...bytes.slice(0, 3)], [0xef, 0xbb, 0xbf]);
    const [brazilian] = readCsv(bytes, ';');
    assert.deepEqual([brazilian['Temperatura (°C)'], brazilian['Direção do vento']], ['-2,5', 'O']);
    const [american] = readCsv(writeCsv(registerCsv(rows(), desk('en', 'imperial')), 'en'));
    assert.deepEqual(
      ['Treated area (ac)', 'Total product', 'Total unit', 'Wind speed (mph)', 'Temperature (°F)'].map(
        (key) => american[key],
      ),
      ['19.7684', '3.17006', 'gal', '10', '27.5'],
    );
  });

  it('keeps every kind of formula as text', () => {
    const typed = ['=1+1', '+1', '-1+1', '@SUM(A1)', ' =1', '\t=1', '=1\n2', '-5\n=1'];
    const table = readCsv(writeCsv([['note'], ...typed.map((text) => [text])], 'en'));
    assert.deepEqual(
      table.map((row) => row.note),
      typed.map((text) => `'${text}`),
    );
  });

  it('reports margins, and marks a cost that lacks a price', async () => {
    const costs = costsToDate(device.table('job').all()).get(farm.seasonId);
    const finance = { plannedRevenue: 900, plannedCost: 300, actualRevenue: 150, yieldTHa: 3 };
    const fields = device
      .table('field')
      .pick(farm.fieldIds)
      .map((field) => fieldEconomics(field, farm.seasonId, { finance, cost: costs.get(field.id) }));
    assert.deepEqual(
      readCsv(writeCsv(marginCsv(fields, '2026', desk()), 'en')).map((row) => [
        row.Field,
        row['Actual margin (USD)'],
        row['All products priced'],
      ]),
      [
        ['North', '-50', 'Yes'],
        ['South', '30', 'No'],
      ],
    );
    holds(
      (await print(marginPaper(fields, '2026', desk()))).text,
      '$1,200',
      '≥ $320.00',
      '≤ -$20.00',
      'Cost is incomplete',
    );
  });

  it('gives a work order’s totals and tank loads for what is left to do, without prices', async () => {
    const sprayer = await device.save('asset', { name: 'Boom', kind: 'sprayer', tankSizeL: 600 });
    const order = await device.save(
      'job',
      farm.job({ stage: 'work_order', waterRateLha: 100, assignments: [{ assetId: sprayer.id }] }),
    );
    const [north, south] = device.table('field').pick(farm.fieldIds);
    await device.save('job', { ...actualFrom(order, south.id), appliedOn: '2026-06-01' });
    await device.save('job', {
      ...actualFrom(order, north.id),
      appliedOn: '2026-06-01',
      treatedAreaHa: north.areaHa - 15,
      moreToDo: true,
    });
    const { text } = await printJob(device.table('job').get(order.id));
    holds(
      text,
      'Weedaway 1.5 L/ha 22.5 L Unknown Unknown',
      'Full tank × 2',
      'Weedaway 9 L 4.5 L 22.5 L',
      '600 L 300 L 1,500 L',
    );
    assert.match(text, /South Wheat [\d.]+ ha Done/);
    assert.doesNotMatch(text, /\$/);
  });

  /** A work order for 1.5 L/ha in 100 L/ha, with 10 ha of North and 5 ha of South left, and a file for North. */
  async function printPrescribed(column) {
    const { payload } = await addControllerFile(backend, farm);
    const sprayer = await farm.add('manager', 'asset', { name: 'Rig', kind: 'sprayer', tankSizeL: 1000 });
    const order = farm.job({ stage: 'work_order', waterRateLha: 100, assignments: [{ assetId: sprayer }] });
    const jobId = await farm.add('precision', 'job', order);
    await farm.add('precision', 'controllerFile', {
      ...payload,
      jobId,
      rates: [fileRate({ unit: 'L/ha', ...column })],
    });
    await device.sync();
    for (const [index, field] of device.table('field').pick(farm.fieldIds).entries()) {
      const part = { appliedOn: '2026-06-02', treatedAreaHa: field.areaHa - [10, 5][index], moreToDo: true };
      await device.save('job', { ...actualFrom(device.table('job').get(jobId), field.id), ...part });
    }
    return (await printJob(device.table('job').get(jobId))).text;
  }

  it('totals and loads a field at the average of the file that varies its tank mix', async () => {
    holds(
      await printPrescribed({ mixedProductIds: [farm.productId], min: 100, max: 130, mean: 120 }),
      'Weedaway By field 25.5 L',
      'North: 1.8 L/ha on average',
      'South: 1.5 L/ha',
      'Weedaway 15 L 3 L 18 L',
      '1,000 L 200 L 1,200 L',
      'Weedaway 7.5 L 7.5 L',
    );
  });

  it('keeps a product that a file varies by itself out of the tank', async () => {
    const text = await printPrescribed({ productId: farm.productId, min: 1, max: 2, mean: 1.2 });
    holds(text, 'Weedaway By field 19.5 L', 'Weedaway is injected', 'Weedaway 7.5 L 7.5 L');
    assert.doesNotMatch(text, /Weedaway 1[25] L/);
  });

  it('runs a long note over pages without losing a word or leaving the paper', async () => {
    const words = Array.from({ length: 2000 }, (_, index) => `word${index}`);
    const notes = `${words.join(' ')} ${'W'.repeat(400)} 🌾 小麦`;
    const actual = await device.save(
      'job',
      farm.job({ stage: 'actual', status: 'done', fieldIds: [farm.fieldIds[0]], appliedOn: '2026-07-01', notes }),
    );
    const extract = { rows: rows({ from: '2026-07-01', to: null }), scope: '', undecided: 0 };
    for (const { text, pages, overflowing } of [await printJob(actual), await print(registerPaper(extract, desk()))]) {
      assert.deepEqual(text.match(/word\d+/g), words);
      holds(pages[1], `Page 2 of ${pages.length}`);
      assert.deepEqual(overflowing, []);
    }
  });
});
