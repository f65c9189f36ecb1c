import { Refusal } from '../../../domain/refusal';
import { noPrice } from '../../../domain/rules/prices';
import { splitRateUnit, type RateUnit } from '../../../domain/units';
import { ambiguousNumber, parseCell } from '../tables/numbers';
import { unknownUnit, type Cells } from './cells';
import { readUnit, withoutCurrency } from './written-units';

const PER = /(?:\/|\b(?:per|por)\b)\s*/i;

const BY_THE_PACK = /pack|container|drum|envase|embalagem/i;

const packOrUnit = (size: string) =>
  new Refusal(
    'product_pack_price',
    `The price could be for the pack of ${size} or for one unit. Head its column “Pack price”, or give its unit, as in “Price per L”.`,
    { size },
  );

/** What a price buys: "L", "per bag" or "/20 L". */
function readPack(written: string) {
  const [, size = '', name = ''] =
    /^([\d.,]*)\s*(.*)$/.exec(written.replace(new RegExp(`^${PER.source}`, 'i'), '')) ?? [];
  const parsed = parseCell(size || 1, null);
  if (parsed.kind === 'ambiguous') throw ambiguousNumber(size, parsed);
  const { amount, per } = readUnit(name) ?? {};
  if (parsed.kind !== 'number' || !parsed.value || !amount || amount === '%' || per) throw unknownUnit(written);
  return { size: parsed.value, unit: amount };
}

/** "L" from "Price ($/L)" or "Price (L)". "Cost per unit" names none. */
function packInHeading(heading: string): string {
  const bracketed = /[([]([^)\]]+)/.exec(heading)?.[1] ?? '';
  if (readUnit(bracketed)?.amount) return bracketed;
  const [, ...after] = heading.replaceAll('_', ' ').split(PER);
  const pack = (after.at(-1) ?? '').replace(/[()[\]].*/, '').trim();
  return /^(unit|unidade?|un)$/i.test(pack) || BY_THE_PACK.test(pack) ? '' : pack;
}

/** A row's price. Its unit is null where the file does not say, and so is its currency. */
export function readPrice(cells: Cells, rateUnit: RateUnit | undefined) {
  const cell = withoutCurrency(cells.text('price'));
  // Spreadsheets write no price as "$ -".
  if (/^-?$/.test(cell.text)) return { price: noPrice };
  const heading = withoutCurrency(cells.heading('price'));
  const beside = withoutCurrency(cells.text('priceUnit'));
  const { words, value } = cells.amount('price', cell.text);
  // In a price list, a unit column that says "L" or "20 L" is the price's, unless the rate has taken it.
  const unit = readUnit(cells.text('unit'));
  const isRates = unit?.per || (rateUnit && unit?.amount === splitRateUnit(rateUnit).amount);
  const listed = isRates && !cells.text('packSize') ? '' : cells.text('unit');
  const size = cells.text('packSize');
  const stated = words || beside.text || packInHeading(heading.text);
  if (!stated && size && !BY_THE_PACK.test(heading.text)) throw packOrUnit(size);
  const written = stated || (/\p{L}/u.test(size) ? size : `${size} ${listed}`.trim());
  const pack = written ? readPack(written) : undefined;
  return {
    price: { costPerUnit: Number((value() / (pack?.size ?? 1)).toPrecision(12)), costUnit: pack?.unit ?? null },
    currency: cell.currency ?? beside.currency ?? withoutCurrency(cells.text('currency')).currency ?? heading.currency,
  };
}
