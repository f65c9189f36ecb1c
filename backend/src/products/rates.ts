import type { ProductColumn } from '../../../domain/products/import';
import { unitsClash } from '../../../domain/products/merge';
import { Refusal } from '../../../domain/refusal';
import { convertRate, type Rate, type RateUnit } from '../../../domain/units';
import { badValue, unknownUnit, type Cells } from './cells';
import { rateUnitOf, readUnit, unitInHeading, type WrittenUnit } from './written-units';

/** Between the ends of "1-2", "1 to 2" or "1 a 2", but not inside "L ha-1" or "1e-3". */
const RANGE = /(?<=.)(?<!ha|ac|\de)\s?[-–—]\s?(?=[\d.,])|\s(?:to|a|at[eé]|hasta)\s(?=[\d.,])/i;

function known(unit: WrittenUnit | null, written: string): WrittenUnit {
  if (!unit) throw unknownUnit(written);
  return unit;
}

/** The unit of a column's numbers: from its heading and the row's unit column, which must agree, or else the fallback. */
function unitAround(cells: Cells, column: ProductColumn, fallback: RateUnit | undefined): WrittenUnit {
  const above = known(unitInHeading(cells.heading(column)), cells.heading(column));
  const beside = known(readUnit(cells.text('unit')), cells.text('unit'));
  const [first, second] = [rateUnitOf(above), rateUnitOf(beside)];
  if (first && second && first !== second) {
    throw new Refusal('product_two_units', `The heading says ${first}, but this row says ${second}.`, {
      first,
      second,
    });
  }
  // "Min" and "Max (L/ha)" stand side by side and share the unit.
  const partner = unitInHeading(cells.heading(column === 'maxRate' ? 'minRate' : 'maxRate'));
  const last = partner?.amount ? partner : readUnit(fallback ?? '');
  return { amount: above.amount ?? beside.amount ?? last?.amount, per: beside.per ?? above.per ?? last?.per };
}

/** The one rate in a cell, or both ends of a range. */
function ratesIn(cells: Cells, column: ProductColumn, fallback: RateUnit | undefined): Rate[] {
  const text = cells.text(column);
  if (!text) return [];
  const ends = text.split(RANGE).map((end) => cells.amount(column, end));
  if (ends.length > (column === 'rateRange' ? 2 : 1)) throw badValue(text, cells.heading(column));
  const closing = known(readUnit(ends.at(-1)?.words ?? ''), text);
  const around = rateUnitOf(closing) ? closing : unitAround(cells, column, fallback);

  return ends.map(({ words, value }) => {
    const own = known(readUnit(words), text);
    const written = {
      amount: own.amount ?? closing.amount ?? around.amount,
      per: own.per ?? closing.per ?? around.per,
    };
    if (!written.amount || !written.per) {
      throw new Refusal('product_no_unit', `The rate “${text}” has no unit, such as L/ha.`, { value: text });
    }
    const unit = rateUnitOf(written);
    if (!unit) throw unknownUnit(`${written.amount}/${written.per}`);
    return {
      unit,
      rate: value({ counted: written.amount === 'seeds', positive: column !== 'minRate' && ends.length === 1 }),
    };
  });
}

/** A row's label limits, all in the unit of its maximum. */
export function readLimits(cells: Cells, fallback: RateUnit | undefined, seedsPerBag: number | null) {
  const range = ratesIn(cells, 'rateRange', fallback);
  const min = ratesIn(cells, 'minRate', fallback)[0] ?? range.at(-2);
  const max = ratesIn(cells, 'maxRate', fallback)[0] ?? range.at(-1);
  const [seasonMax] = ratesIn(cells, 'seasonMax', fallback);
  const unit = (max ?? min ?? seasonMax)?.unit ?? rateUnitOf(readUnit(cells.text('unit')) ?? {});

  function inUnit(limit: Rate | undefined) {
    if (!limit || !unit) return null;
    const rate = convertRate(limit, unit, { seedsPerBag });
    if (rate === null) throw unitsClash(limit.unit, unit);
    return Number(rate.toPrecision(12));
  }
  return { unit, minRate: inUnit(min), maxRate: inUnit(max), seasonMax: inUnit(seasonMax) };
}
