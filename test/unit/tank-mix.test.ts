import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { lineTotal } from '../../domain/money/cost';
import { goesInTank, planTanks } from '../../domain/tank-mix/plan';
import { bagsFor } from '../../domain/tank-mix/seed';
import { amountIn, convertRate } from '../../domain/units';

const [ACRE, GALLON] = [0.40468564224, 3.785411784];
const near = (actual, expected) =>
  assert.ok(Math.abs(actual - expected) <= Math.abs(expected) * 1e-8, `${actual} is not ${expected}`);
const inUsUnits = (gallons, gallonsPerAcre, acres, lines = []) =>
  planTanks({ tankL: gallons * GALLON, waterRateLha: (gallonsPerAcre * GALLON) / ACRE, areaHa: acres * ACRE, lines });

describe('tanks', () => {
  it('1,000 L, 100 L/ha, 25 ha and 1.5 L/ha give 10 ha a tank, 3 tanks, 15 L a tank and 7.5 L in the last', () => {
    const plan = planTanks({ tankL: 1000, waterRateLha: 100, areaHa: 25, lines: [{ rate: 1.5, unit: 'L/ha' }] });
    const load = (areaHa, mixL, value) => ({ areaHa, mixL, products: [{ value, dimension: 'volume' }] });
    assert.deepEqual(plan, {
      tanks: 3,
      fullTanks: 2,
      full: load(10, 1000, 15),
      last: load(5, 500, 7.5),
      total: load(25, 2500, 37.5),
      overfilled: false,
    });
  });

  it('3,000 L, 70 L/ha and 300 ha give 7 tanks, the last one full', () => {
    const { tanks, fullTanks, last } = planTanks({ tankL: 3000, waterRateLha: 70, areaHa: 300, lines: [] });
    assert.deepEqual([tanks, fullTanks], [7, 7]);
    near(last.mixL, 3000);
  });

  it('300 gal, 10 gal/ac and 30 ac give 1 tank', () => {
    const { tanks, fullTanks } = inUsUnits(300, 10, 30);
    assert.deepEqual([tanks, fullTanks], [1, 1]);
  });

  it('500 gal, 20 gal/ac and 3 pt/ac give 25 ac and 75 pt a tank', () => {
    const { full } = inUsUnits(500, 20, 100, [{ rate: 3, unit: 'pt/ac' }]);
    near(full.areaHa / ACRE, 25);
    near(amountIn(full.products[0], 'pt'), 75);
  });

  it('625 ac at 10 gal/ac is 6,250 gal of mix, with 15.625 gal at 0.25% v/v and 1,062.5 lb at 17 lb per 100 gal', () => {
    const { total } = inUsUnits(1000, 10, 625, [
      { rate: 0.25, unit: '% v/v' },
      { rate: 17, unit: 'lb/100 gal' },
    ]);
    near(total.mixL / GALLON, 6250);
    near(amountIn(total.products[0], 'gal'), 15.625);
    near(amountIn(total.products[1], 'lb'), 1062.5);
  });

  it('for any valid input, product over all tanks equals rate × area', () => {
    // Round numbers often divide exactly, which is where a spare tank would creep in.
    const between = (min, max) =>
      fc.oneof(
        fc.double({ min, max, noNaN: true }),
        fc.integer({ min: 1, max: 40 }).map((n) => n * 10),
        fc.integer({ min: 1, max }),
      );
    const litresPerHa = {
      'L/ha': () => 1,
      'mL/ha': () => 0.001,
      'pt/ac': () => GALLON / 8 / ACRE,
      '% v/v': (water) => water / 100,
      'qt/100 gal': (water) => water / 400,
    };
    const input = fc.record({
      tankL: between(1, 20_000),
      waterRateLha: between(1, 2000),
      areaHa: between(0.01, 50_000),
      rate: between(0.001, 500),
      unit: fc.constantFrom(...Object.keys(litresPerHa)),
    });
    const property = fc.property(input, ({ rate, unit, ...job }) => {
      const { tanks, full, last, total } = planTanks({ ...job, lines: [{ rate, unit }] });
      const expected = rate * litresPerHa[unit](job.waterRateLha) * job.areaHa;
      near((tanks - 1) * full.products[0].value + last.products[0].value, expected);
      near(total.products[0].value, expected);
      near((tanks - 1) * job.tankL + last.mixL, job.waterRateLha * job.areaHa);
      assert.ok(last.mixL > total.mixL * 1e-10 && last.mixL <= job.tankL * (1 + 1e-9), `last tank of ${last.mixL} L`);
    });
    fc.assert(property, { seed: 4, numRuns: 5000 });
  });

  it('has no plan without water, an area, or a tank of 1 to 20,000 L', () => {
    const plan = (change) => planTanks({ tankL: 1000, waterRateLha: 100, areaHa: 25, lines: [], ...change });
    for (const wrong of [{ tankL: 0.5 }, { tankL: 20_001 }, { waterRateLha: 0 }, { areaHa: -1 }, { areaHa: NaN }])
      assert.equal(plan(wrong), null);
    assert.deepEqual([plan({ tankL: 1 }).tanks, plan({ tankL: 20_000 }).tanks], [2500, 1]);
  });

  it('notices when the liquids are more than the mix', () => {
    assert.ok(
      planTanks({ tankL: 1000, waterRateLha: 80, areaHa: 25, lines: [{ rate: 500, unit: 'L/ha' }] }).overfilled,
    );
  });

  it('keeps seed and spread products out of the tank', () => {
    for (const [rate, unit, method, expected] of [
      [1.5, 'L/ha', null, true],
      [800, 'g/ha', null, true],
      [17, 'lb/100 gal', 'spread', true],
      [40, 'kg/ha', 'spray', true],
      [100, 'kg/ha', null, false],
      [5, 'kg/ha', 'spread', false],
      [2, 't/ha', null, false],
      [1, 'bags/ha', 'spray', false],
      [32_000, 'seeds/ac', null, false],
    ]) {
      assert.equal(goesInTank({ rate, unit }, { method }), expected, `${rate} ${unit}, ${method}`);
    }
  });
});

describe('seed', () => {
  it('37,674 seeds/ac on 150 ac at 80,000 a bag uses 70.6 bags, with 71 to order', () => {
    const { used, toOrder } = bagsFor(lineTotal({ rate: 37_674, unit: 'seeds/ac' }, 150 * ACRE, null), 80_000);
    assert.deepEqual([used.toFixed(1), toOrder], ['70.6', 71]);
  });

  it('orders no spare bag when the seed divides exactly', () => {
    for (let acres = 5; acres <= 500; acres += 5) {
      assert.equal(
        bagsFor(lineTotal({ rate: 32_000, unit: 'seeds/ac' }, acres * ACRE, null), 80_000).toOrder,
        (acres / 5) * 2,
      );
    }
  });

  it('a rate in bags/ha with no seeds per bag is totalled in bags, and does not convert to seeds', () => {
    const line = { rate: 1.2, unit: 'bags/ha' };
    assert.deepEqual(bagsFor(lineTotal(line, 10, null), null), { used: 12, toOrder: 12 });
    assert.equal(convertRate(line, 'seeds/ha'), null);
    assert.equal(bagsFor({ value: 800_000, dimension: 'seeds' }, null), null);
  });
});
