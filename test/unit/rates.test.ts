import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { checkLine, checkRate, doseKey } from '../../domain/jobs/rate-check';
import { convertRate, rateUnits } from '../../domain/units';
import { i18n } from '../../src/i18n';
import { createFormat } from '../../src/i18n/format';
import { labelRangeText } from '../../src/screens/jobs/form/labelRangeText';

const label = (labelMinRate, labelMaxRate, unit = 'L/ha', rest = {}) => ({
  labelMinRate,
  labelMaxRate,
  unit,
  seedsPerBag: null,
  cropLabels: [],
  ...rest,
});
const check = (product, rate, unit, water = null, crops = []) => checkRate({ rate, unit }, product, water, crops);
const formatIn = (locale: string) => createFormat({ t: i18n.getFixedT(locale), locale, unitSystem: 'metric' });
const english = formatIn('en');
const near = (a: number, b: number) => assert.ok(Math.abs(a / b - 1) < 1e-9, `${a} is not ${b}`);

describe('rates', () => {
  it('label 1–2 L/ha: 1,500 mL/ha is ok, and 2,500 mL/ha is above', () => {
    assert.deepEqual(
      [1500, 2500].map((rate) => check(label(1, 2), rate, 'mL/ha')),
      ['ok', 'above'],
    );
  });

  it('maximum 500 mL/ha: 2 L/ha is above', () => assert.equal(check(label(null, 500, 'mL/ha'), 2, 'L/ha'), 'above'));

  it('maximum 0.7 L/ha: 700 mL/ha is ok', () => assert.equal(check(label(null, 0.7), 700, 'mL/ha'), 'ok'));

  it('maximum 2 L/ha: 27 fl oz/ac is ok, 28 fl oz/ac is above, and 28 dry oz/ac is unknown', () => {
    assert.equal(check(label(null, 2), 27, 'fl oz/ac'), 'ok');
    assert.equal(check(label(null, 2), 28, 'fl oz/ac'), 'above');
    assert.equal(check(label(null, 2), 28, 'oz/ac'), 'unknown');
  });

  it('maximum 2 L/ha: a typed 2,5 is 2.5, and above', () => {
    const { value } = english.readNumber('2,5');
    assert.deepEqual([value, check(label(null, 2), value, 'L/ha')], [2.5, 'above']);
  });

  it('a tank size typed 1,000 in English or 1.000 in Portuguese is 1000', () => {
    assert.equal(english.readNumber('1,000', { kind: 'size' }).value, 1000);
    assert.equal(formatIn('pt-BR').readNumber('1.000', { kind: 'size' }).value, 1000);
  });

  it('a rate typed 0,125 in English is 0.125, and 1,500 asks for 1.5 or 1500', () => {
    assert.equal(english.readNumber('0,125').value, 0.125);
    assert.match(english.readNumber('1,500').error, /1\.5 or 1500/);
  });

  it('under the minimum is below, and a product with no label data is unknown', () => {
    assert.equal(check(label(1, 2), 0.5, 'L/ha'), 'below');
    assert.equal(check(label(null, null), 0.5, 'L/ha'), 'unknown');
    assert.equal(check(label(1, null), 50, 'L/ha'), 'unknown');
  });

  it('checks a concentration through the water rate, and not without one', () => {
    assert.deepEqual(
      [null, 100, 300].map((water) => check(label(null, 2), 1, '% v/v', water)),
      ['unknown', 'ok', 'above'],
    );
  });

  it('checks bags against a label in seeds only when the bag size is known', () => {
    assert.equal(check(label(null, 90_000, 'seeds/ha', { seedsPerBag: 80_000 }), 1.2, 'bags/ha'), 'above');
    assert.equal(check(label(null, 90_000, 'seeds/ha'), 1.2, 'bags/ha'), 'unknown');
  });

  it('takes the worst result among the crops, however their names are spelt', () => {
    const product = label(1, 2, 'L/ha', { cropLabels: [{ crop: 'Maíz', minRate: null, maxRate: 1.2 }] });
    assert.equal(check(product, 1.5, 'L/ha', null, ['Wheat']), 'ok');
    assert.equal(check(product, 1.5, 'L/ha', null, ['Wheat', ' maiz']), 'above');
  });

  it('adds up two lines of one product', () => {
    const lines = [
      { productId: 'a', rate: 1.5, unit: 'L/ha' },
      { productId: 'a', rate: 1500, unit: 'mL/ha' },
      { productId: 'b', rate: 1.5, unit: 'L/ha' },
    ];
    const checks = lines.map((line) => checkLine(line, { lines, waterRateLha: null }, label(1, 2), []));
    assert.deepEqual(checks, ['above', 'above', 'ok']);
  });

  it('counts more water as another dose only where it changes what the label limits', () => {
    const changes = (unit) => {
      const line = { productId: 'a', rate: 3, unit };
      const [less, more] = [100, 200].map((waterRateLha) =>
        doseKey(line, { lines: [line], waterRateLha }, label(1, 2)),
      );
      return less !== more;
    };
    assert.deepEqual([changes('L/ha'), changes('% v/v')], [false, true]);
  });
});

describe('unit conversion, for any rate', () => {
  const GALLON = 3.785411784;
  const POUND = 0.45359237;
  const BAG = 80_000;
  // Written out from the definitions, apart from the product's own table.
  const sizes = [
    { L: 1, mL: 0.001, gal: GALLON, qt: GALLON / 4, pt: GALLON / 8, 'fl oz': GALLON / 128 },
    { kg: 1, g: 0.001, t: 1000, lb: POUND, oz: POUND / 16 },
    { seeds: 1, bags: BAG },
  ];
  function onOneHectare(name: string, water: number) {
    const [amount, per] = name.replace('% v/v', 'L/100 L').split('/');
    const kind = sizes.findIndex((each) => amount in each);
    const times = { ha: 1, ac: 1 / 0.40468564224, '100 L': water / 100, '100 gal': water / 100 / GALLON }[per];
    return { kind, amount: sizes[kind][amount] * times };
  }

  const rate = fc.double({ min: 1e-3, max: 1e6, noNaN: true });
  const unit = fc.constantFrom(...rateUnits);
  const water = fc.integer({ min: 5, max: 3000 });
  const holds = (property) => fc.assert(property, { seed: 2718, numRuns: 5000 });

  it('agrees with the exact factors, and never turns mass into volume', () => {
    holds(
      fc.property(rate, unit, unit, water, (value, from, to, waterRateLha) => {
        const converted = convertRate({ rate: value, unit: from }, to, { waterRateLha, seedsPerBag: BAG });
        const [a, b] = [onOneHectare(from, waterRateLha), onOneHectare(to, waterRateLha)];
        if (a.kind === b.kind) near(converted, (value * a.amount) / b.amount);
        else assert.equal(converted, null);
      }),
    );
  });

  it('finds the label maximum ok in every unit, and a millionth more above', () => {
    holds(
      fc.property(rate, unit, unit, water, (max, from, to, waterRateLha) => {
        const product = label(null, max, from, { seedsPerBag: BAG });
        const same = convertRate({ rate: max, unit: from }, to, { waterRateLha, seedsPerBag: BAG });
        fc.pre(same !== null);
        assert.equal(check(product, same, to, waterRateLha), 'ok');
        assert.equal(check(product, same * 1.000001, to, waterRateLha), 'above');
      }),
    );
  });

  it('shows a label range whose ends, typed back, are within the label', () => {
    holds(
      fc.property(
        fc.double({ min: 0.01, max: 1000, noNaN: true }),
        unit,
        unit,
        water,
        (min, from, to, waterRateLha) => {
          const product = label(min, min * 2, from);
          fc.pre(convertRate({ rate: min, unit: from }, to, { waterRateLha }) !== null);
          const text = labelRangeText({ t: i18n.t, format: english }, product, to, { crops: [], waterRateLha });
          for (const end of /([\d.,]+)–([\d.,]+)/.exec(text).slice(1))
            assert.equal(check(product, Number(end.replaceAll(',', '')), to, waterRateLha), 'ok', text);
        },
      ),
    );
  });
});
