import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { columnOf } from '../../backend/src/products/headings';
import { readProducts } from '../../backend/src/products/read';
import { productColumns } from '../../domain/products/import';
import { i18n, languages } from '../../src/i18n';
import { workbook } from '../support/workbook';

const read = (text, options?) => readProducts(Buffer.from(text), options);
const rates = ({ labelMinRate, labelMaxRate, unit }) => [labelMinRate, labelMaxRate, unit];

/** The product in a file of one row, or the code of the reason it was skipped. */
async function one(headings, cells, pick) {
  const { products, skipped } = await read(`Name;${headings}\nWeedaway;${cells}`);
  return skipped[0]?.code ?? pick(products[0]);
}

describe('reading a product file', () => {
  it('knows the app’s own headings in every language', () => {
    for (const lng of Object.keys(languages)) {
      assert.deepEqual(
        productColumns.map((column) => columnOf(i18n.t(`catalogue.columns.${column}`, { lng }))),
        productColumns,
      );
    }
  });

  it('knows the usual spellings, and leaves look-alikes alone', () => {
    const spellings = {
      name: ['PRODUCT', 'Trade name', 'product_name', 'Nombre comercial', 'Marca comercial'],
      activeIngredient: ['activeIngredient', 'A.I.', 'Active constituent(s)', 'Princípio ativo'],
      unit: ['Units', 'UoM', 'Unidad de medida', 'rate_unit'],
      minRate: ['labelMinRate', 'Min (L/ha)', 'Rate (min)', 'Dosis mín.'],
      maxRate: ['label_max_rate', 'Label max', 'Max. dose mL/ha', 'Max rate per application'],
      rateRange: ['Label rate', 'Dose (L/ha)', 'Rate (min-max)'],
      price: ['costPerUnit', 'Unit price', 'Preço (R$/L)', 'Precio unitario', 'Seed price per bag'],
      priceUnit: ['costUnit', 'Price per'],
      reentryHours: ['REI (h)', 'reentryHours', 'Re-entry period'],
      withholdingDays: ['WHP', 'PHI (days)', 'Intervalo de segurança', 'withholdingDays'],
      maxUses: ['maxUses', 'Max applications per season', 'Nº máx. de aplicações'],
      seasonMax: ['seasonMax', 'Max rate per year'],
      registrationNumber: ['EPA Reg. No.', 'APVMA no', 'Registro MAPA'],
      modeOfAction: ['MoA', 'HRAC group', 'Group'],
      null: ['Water rate', 'Cost per ha', 'Product code', 'Supplier name', 'Min order', 'Days between applications'],
    };
    for (const [column, headings] of Object.entries(spellings)) {
      for (const heading of headings) assert.equal(String(columnOf(heading)), column, heading);
    }
  });

  for (const [headings, cells, expected] of [
    ['Min;Max;Unit', '1;2,5;l/ha', [1, 2.5, 'L/ha']],
    ['Max rate', '2 L/ha', [null, 2, 'L/ha']],
    ['Min rate (mL/ha);Max rate (mL/ha)', '350;700', [350, 700, 'mL/ha']],
    ['Min rate;Max rate (mL/ha)', '350;700', [350, 700, 'mL/ha']],
    ['Max rate (mL/ha)', '2 L/ha', [null, 2, 'L/ha']],
    ['max_rate_kg_ha', '3', [null, 3, 'kg/ha']],
    ['Rate per ha;Unit', '1 to 2;Litres', [1, 2, 'L/ha']],
    ['Rate', '500 mL – 1.5 L/ha', [0.5, 1.5, 'L/ha']],
    ['Dosis', '300 a 500 cc/ha', [300, 500, 'mL/ha']],
    ['Dose', '0,5-1,0 L p.c. ha-1', [0.5, 1, 'L/ha']],
    ['Rate', '22 fl. oz./A', [null, 22, 'fl oz/ac']],
    ['Rate', '0.25%', [null, 0.25, '% v/v']],
    ['Rate', '200 ml/100L water', [null, 200, 'mL/100 L']],
    ['Rate', '32,000 seeds per acre', [null, 32_000, 'seeds/ac']],
    ['Min;Max;Unit', '750,5;1.500;mL/ha', [750.5, 1500, 'mL/ha']],
    ['Min;Max;Unit', 'n/a;-;kg/ha', [null, null, 'kg/ha']],
    ['Max;Unit', '1,500;mL/ha', 'table_ambiguous'],
    ['Max rate', '2', 'product_no_unit'],
    ['Max rate (g a.i./ha);Unit', '2;L/ha', 'product_unknown_unit'],
    ['Max rate (mL/ha);Unit', '2;L/ha', 'product_two_units'],
    ['Min;Max', '1 kg/ha;2 L/ha', 'product_units_clash'],
    ['Min;Max;Unit', '3;2;L/ha', 'label_range'],
    ['Max;Unit', '-2;L/ha', 'product_bad_value'],
    ['Max;Unit', 'plenty;L/ha', 'product_bad_value'],
    ['Max (L/ha)', '2;5', 'product_extra_cells'],
  ]) {
    it(`reads the rate in ${headings} = ${cells}`, async () =>
      assert.deepEqual(await one(headings, cells, rates), expected));
  }

  for (const [headings, cells, expected] of [
    ['Price', '$1,050.50/t', [1050.5, 't']],
    ['Preço (R$/L)', 'R$ 1.234,56', [1234.56, 'L']],
    ['Precio;Unidad', '12,5 €;kg', [12.5, 'kg']],
    ['Price', 'USD 156 per 20 L', [7.8, 'L']],
    ['Price;Price unit', '410;bag', [410, 'bags']],
    ['Price per pack;Pack size;Unit', '156;20 L;L/ha', [7.8, 'L']],
    ['Price;Pack size;Unit', '156;20 L;L/ha', 'product_pack_price'],
    ['Cost per unit;Unit', '21;mL/ha', [21, null]],
    ['Rate per ha;Unit;Price', '500;mL;21', [21, null]],
    ['Price', '$ -', [null, null]],
    ['Price', '700/ton', 'product_unknown_unit'],
    ['Price', '12/ha', 'product_unknown_unit'],
    ['Price', '-$5', 'product_bad_value'],
  ]) {
    it(`reads the price in ${headings} = ${cells}`, async () =>
      assert.deepEqual(await one(headings, cells, (product) => [product.costPerUnit, product.costUnit]), expected));
  }

  it('suggests spellings of an ambiguous number that it will accept', async () => {
    const [{ params }] = (await read('Name;Max (L/ha)\nA;1.125')).skipped;
    const reread = (cell) => one('Max (L/ha)', cell, (product) => product.labelMaxRate);
    assert.deepEqual([await reread(params.small), await reread(params.large)], [1.125, 1125]);
  });

  it('names the currencies that it saw', async () => {
    assert.deepEqual((await read('Name;Price\nA;US$ 5\nB;6 €\nC;$7')).currencies, ['USD', 'EUR']);
    assert.deepEqual((await read('Nome;Preço;Moeda\nA;5;USD')).currencies, ['USD']);
  });

  it('converts intervals, and keeps “until dry” unknown', async () => {
    const hours = (heading, cell) => one(heading, cell, (product) => product.reentryHours);
    assert.deepEqual(
      await Promise.all([
        hours('REI', '12'),
        hours('REI', '2 días'),
        hours('Re-entry (days)', '1'),
        hours('REI', 'Until dry'),
        hours('REI', '0'),
      ]),
      [12, 48, 24, null, 0],
    );
  });

  it('gathers a product’s crop rows, under a title and with merged cells', async () => {
    const { products, skipped } = await read(
      [
        'Lista de produtos, safra 2026',
        '',
        'Produto;Registro;Grupo;Cultura;Dose;Unidade;Máximo por safra;Aplicações;Carência',
        'Ferrustop;00123;F3;;0,2 a 0,5;L/ha;;;',
        ';;;Trigo, Cevada;0,25 a 0,4;;0,8;2;4 semanas',
        'FERRUSTOP;;;Soja;300 mL/ha;;;;30',
      ].join('\r\n'),
    );
    const cereal = { minRate: 0.25, maxRate: 0.4, seasonMax: 0.8, maxUses: 2, withholdingDays: 28 };
    assert.deepEqual([skipped, products.length], [[], 1]);
    assert.deepEqual(
      [products[0].registrationNumber, products[0].modeOfAction, ...rates(products[0])],
      ['00123', 'F3', 0.2, 0.5, 'L/ha'],
    );
    assert.deepEqual(products[0].cropLabels, [
      { crop: 'Trigo', ...cereal },
      { crop: 'Cevada', ...cereal },
      { crop: 'Soja', minRate: null, maxRate: 0.3, seasonMax: null, maxUses: null, withholdingDays: 30 },
    ]);
  });

  it('gives the number of each row that it skips or shortens', async () => {
    const { products, skipped, warnings } = await read(
      'Name,Max (L/ha),WHP\nA,2,\n\n,3,\nA,4,\nA,2,\nB,1,14\nTotal,12,',
    );
    const codes = (problems) => problems.map(({ row, code }) => `${row} ${code}`);
    assert.deepEqual(
      products.map((product) => product.labelMaxRate),
      [2, 1],
    );
    assert.deepEqual(codes(skipped), ['4 product_no_name', '5 product_repeated', '8 product_is_note']);
    assert.deepEqual(codes(warnings), ['7 product_no_crop']);
  });

  it('takes units from a row beneath the headings', async () => {
    const [product] = (await read('Name,Max rate,Price,Re-entry\n,(mL/ha),$/L,days\nWeedaway,700,21,2')).products;
    assert.deepEqual([...rates(product), product.costUnit, product.reentryHours], [null, 700, 'mL/ha', 'L', 48]);
  });

  it('follows the user’s own matching and unit', async () => {
    const { products } = await read('Stuff,Most\nWeedaway,2', { columns: ['name', 'maxRate'], unit: 'pt/ac' });
    assert.deepEqual([products[0].name, ...rates(products[0])], ['Weedaway', null, 2, 'pt/ac']);
  });

  it('reads a cell formatted as a percentage as the sheet shows it', async () => {
    const { products } = await readProducts(
      workbook([
        ['Product', 'Min rate', 'Max rate (%)'],
        ['Adesão', { value: 0.0007, format: '0.00%' }, { value: 0.0025, format: '0.00%' }],
        ['Own format', '0,5 %', { value: 0.01125, format: '0.000\\ %' }],
        ['Printed sign', '', { value: 0.25, format: '0.00"%"' }],
      ]),
    );
    assert.equal(products[0].name, 'Adesão');
    assert.deepEqual(products.map(rates), [
      [0.07, 0.25, '% v/v'],
      [0.5, 1.125, '% v/v'],
      [null, 0.25, '% v/v'],
    ]);
  });

  it('finds the sheet of products in a workbook, whose numbers are never ambiguous', async () => {
    const notes = [['Read me'], ['first'], ['and'], ['then'], ['this']];
    const { products } = await readProducts(
      workbook(notes, [['Prices'], [], ['Product', 'Max rate (L/ha)', 'Reg. no.'], ['Weedaway', 1.125, 55123]]),
    );
    assert.deepEqual([products[0].labelMaxRate, products[0].registrationNumber], [1.125, '55123']);
  });
});
