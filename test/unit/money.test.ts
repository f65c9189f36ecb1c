import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { jobCost, lineCost } from '../../domain/money/cost';
import { costsToDate, countsInSeason, farmTotal, fieldEconomics, yieldsByCrop } from '../../domain/money/economics';
import { bushelOf, yieldUnit } from '../../domain/money/yield';
import { i18n } from '../../src/i18n';
import { createFormat } from '../../src/i18n/format';
import { createEconomicsFormat } from '../../src/screens/economics/economics-format';

const line = (rate, unit, costPerUnit, costUnit, rest = {}) => ({ rate, unit, costPerUnit, costUnit, ...rest });
const whole = (amount) => ({ amount, complete: true });

describe('the cost of a job', () => {
  it('500 mL/ha on 10 ha at 20 a litre is 100', () => {
    assert.equal(lineCost(line(500, 'mL/ha', 20, 'L'), 10, null), 100);
  });

  it('converts to the unit of the price', () => {
    assert.equal(lineCost(line(100, 'kg/ha', 720, 't'), 10, null), 720);
    assert.equal(lineCost(line(0.25, '% v/v', 8, 'L'), 10, 100), 20);
    assert.equal(lineCost(line(40_000, 'seeds/ha', 400, 'bags', { product: { seedsPerBag: 80_000 } }), 10, null), 2000);
    assert.equal(lineCost(line(32, 'fl oz/ac', 40, 'gal'), 40.468564224, null).toFixed(6), '1000.000000');
  });

  it('is incomplete, not zero, when a price is missing or cannot be applied', () => {
    for (const unpriced of [
      line(1, 'L/ha', null, null),
      line(1, 'L/ha', 5, 'kg'),
      line(1, '% v/v', 5, 'L'),
      line(80_000, 'seeds/ha', 400, 'bags'),
    ]) {
      const cost = jobCost({ lines: [line(2, 'L/ha', 10, 'L'), unpriced], waterRateLha: null }, 10);
      assert.deepEqual(cost, { amount: 200, complete: false });
    }
    assert.deepEqual(jobCost({ lines: [line(1, 'L/ha', 0, 'L')], waterRateLha: null }, 10), whole(0));
  });
});

describe('field economics', () => {
  const figures = (areaHa, finance, cost?, rest = {}) =>
    fieldEconomics({ areaHa, seasonId: 's', crop: 'Wheat', otherCrops: [], status: 'active', ...rest }, 's', {
      finance,
      cost,
    });

  it('counts live actuals alone, each in its own season', () => {
    const actual = {
      stage: 'actual',
      status: 'done',
      seasonId: 's',
      fieldIds: ['f'],
      treatedAreaHa: 10,
      waterRateLha: null,
      lines: [line(1, 'L/ha', 10, 'L')],
    };
    const changes = [
      {},
      {},
      { status: 'draft' },
      { status: 'cancelled' },
      { stage: 'work_order' },
      { seasonId: 'last' },
    ];
    const costs = costsToDate(changes.map((change) => ({ ...actual, ...change })));
    assert.deepEqual([costs.get('s').get('f'), costs.get('last').get('f')], [whole(200), whole(100)]);
  });

  it('gives each margin as revenue less cost, and none until its figures are entered', () => {
    const entered = figures(10, { plannedRevenue: 9000, plannedCost: 3000, actualRevenue: 1000 }, whole(2500));
    assert.deepEqual([entered.plannedMargin, entered.actualMargin], [whole(6000), whole(-1500)]);
    const partial = figures(10, { plannedRevenue: 9000, plannedCost: null, actualRevenue: null }, whole(2500));
    assert.deepEqual([partial.plannedMargin, partial.actualMargin], [null, null]);
  });

  it('weights farm averages by area, over the fields that have the figure', () => {
    const fields = [
      figures(10, { plannedRevenue: 1000, plannedCost: 0, yieldTHa: 2 }),
      figures(90, { plannedRevenue: 45_000, plannedCost: 0, yieldTHa: 4 }, { amount: 50, complete: false }),
      figures(400, { yieldTHa: 1 }, undefined, { crop: 'Canola' }),
    ];
    assert.deepEqual(farmTotal(fields, 'plannedMargin'), { sum: whole(46_000), areaHa: 100, fieldCount: 2 });
    assert.deepEqual(farmTotal(fields, 'costToDate').sum, { amount: 50, complete: false });
    assert.equal(farmTotal(fields, 'actualMargin').sum, null);
    assert.deepEqual(yieldsByCrop(fields), [
      { crop: 'Canola', areaHa: 400, yieldTHa: 1 },
      { crop: 'Wheat', areaHa: 100, yieldTHa: 3.8 },
    ]);
  });

  it('prefers a typed yield, even zero, to a layer’s', () => {
    const yieldOf = (yieldTHa) =>
      fieldEconomics({ otherCrops: [] }, 's', { finance: { yieldTHa }, layerYieldTHa: 3 }).yieldTHa;
    assert.deepEqual([yieldOf(0), yieldOf(null)], [0, 3]);
  });

  it('keeps an archived field in the seasons in which it cost something', () => {
    const archived = (cost) => countsInSeason(figures(10, undefined, cost, { status: 'archived' }));
    assert.deepEqual([archived(whole(5)), archived(undefined)], [true, false]);
  });
});

describe('figures as users read them', () => {
  const t = i18n.getFixedT('en');
  const show = createEconomicsFormat(t, createFormat({ t, locale: 'en', unitSystem: 'imperial' }));

  it('1 bu/ac is 0.06725 t/ha of wheat and 0.06277 of corn', () => {
    assert.deepEqual(
      ['Winter wheat', 'Maíz'].map((crop) => yieldUnit('imperial', crop).tHa.toFixed(5)),
      ['0.06725', '0.06277'],
    );
  });

  it('shows no bushels with no known crop', () => {
    for (const crop of [null, 'Lupins', 'Buckwheat', 'Corn silage', 'Milho doce', 'Oats and barley'])
      assert.equal(bushelOf(crop), null);
    assert.deepEqual([show.yield(4, 'Trigo'), show.yield(4, null)], ['59.5 bu/ac', '3,569 lb/ac']);
  });

  it('marks a sum that lacks a price, and never writes it as zero', () => {
    assert.equal(show.cost({ amount: 0, complete: false }), 'Incomplete');
    assert.equal(show.cost({ amount: 120, complete: false }), '≥ $120.00');
    assert.equal(show.margin({ amount: 1000, complete: false }, 4.0468564224), '≤ $100.00/ac');
  });
});
