import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { readProducts } from '../../backend/src/products/read';
import { planImport } from '../../domain/products/plan-import';
import { readPayload } from '../../domain/records/validate';

const wheat = { crop: 'Wheat', minRate: 1, maxRate: 1.5, seasonMax: 3, maxUses: 2, withholdingDays: 28 };
const stored = {
  ...readPayload('product', {
    name: 'Weedaway',
    activeIngredient: 'Fallosate',
    labelMinRate: 1,
    labelMaxRate: 2,
    costPerUnit: 40,
    costUnit: 'gal',
    labelDocKey: randomUUID(),
    cropLabels: [wheat],
  }),
  orgId: 'agency',
};

async function plan(text, prices?, role = 'consultant') {
  const { products } = JSON.parse(JSON.stringify(await readProducts(Buffer.from(text))));
  const importer = { actor: { role, orgId: 'agency' }, farm: { orgId: 'farm' }, unitSystem: 'metric' };
  const { planned, refused } = planImport(products, [stored], importer, prices);
  return planned[0] ?? refused[0].problem.code;
}

describe('importing over a catalogue', () => {
  it('changes only what the file gives', async () => {
    const { outcome, product } = await plan('Name,Active ingredient,Price\n WEEDAWAY® ,,42');
    assert.deepEqual([outcome, product], ['updated', { ...stored, costPerUnit: 42 }]);
  });

  it('gives a price from the file the farm’s currency, and leaves a kept price its own', async () => {
    const importer = {
      actor: { role: 'consultant', orgId: 'agency' },
      farm: { currency: 'USD' },
      unitSystem: 'metric',
    };
    const currencyAfter = async (text) => {
      const { products } = await readProducts(Buffer.from(text));
      return planImport(products, [{ ...stored, costCurrency: 'AUD' }], importer).planned[0].product.costCurrency;
    };
    assert.equal(await currencyAfter('Name,Price\nWeedaway,40'), 'USD');
    assert.equal(await currencyAfter('Name,Max (L/ha)\nWeedaway,3'), 'AUD');
  });

  it('has nothing to save when the file agrees', async () => {
    assert.equal((await plan('Name,Crop,Rate,Price unit\nWeedaway,wheat,1-1.5 L/ha,L')).outcome, 'unchanged');
  });

  it('converts the limits that it keeps when the file uses another unit', async () => {
    const { product } = await plan('Name,Max (mL/ha)\nWeedaway,2200');
    assert.deepEqual([product.labelMinRate, product.labelMaxRate, product.unit], [1000, 2200, 'mL/ha']);
    assert.deepEqual(product.cropLabels, [{ ...wheat, minRate: 1000, maxRate: 1500, seasonMax: 3000 }]);
  });

  it('refuses an update that would make the kept limits wrong', async () => {
    assert.equal(await plan('Name,Max (kg/ha)\nWeedaway,2'), 'product_units_clash');
    assert.equal(await plan('Name,Max (L/ha)\nWeedaway,0.5'), 'label_range');
  });

  it('leaves another organisation’s product alone', async () => {
    const { outcome, existing } = await plan('Name,Price\nWeedaway,9/L', {}, 'manager');
    assert.deepEqual([outcome, existing], ['added', undefined]);
  });

  it('does not guess whether a price beside mL/ha is for a litre', async () => {
    const price = async (choices) => {
      const { product, unclearPrice } = await plan('Name,Unit,Price\nThistlebane,mL/ha,21', choices);
      return [product.costPerUnit, product.costUnit, unclearPrice];
    };
    assert.deepEqual(await price({}), [null, null, true]);
    assert.deepEqual(await price({ per: 'tradeUnit' }), [21, 'L', true]);
    assert.deepEqual(await price({ per: 'rateUnit' }), [21, 'mL', true]);
  });

  it('keeps the stored price when the file’s are left out', async () => {
    assert.equal((await plan('Name,Price\nWeedaway,€9/L', { leaveOut: true })).outcome, 'unchanged');
  });

  it('gives a product with only a price a rate unit that suits it', async () => {
    assert.equal((await plan('Name,Price\nGreenlift,720/t')).product.unit, 'kg/ha');
  });
});
