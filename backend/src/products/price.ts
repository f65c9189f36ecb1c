import { noPrice } from '../../../domain/rules/prices';
import { ambiguousNumber, parseCell } from '../tables/numbers';
import { unknownUnit, type Cells } from './cells';
import { readUnit, withoutCurrency } from './written-units';

const PER = /(?:\/|\b(?:per|por)\b)\s*/i;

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
  return /^(unit|unidade?|un)$/i.test(pack) ? '' : pack;
}

/** A row's price. Its unit is null where the file does not say, and so is its currency. */
export function readPrice(cells: Cells) {
  const cell = withoutCurrency(cells.text('price'));
  // Spreadsheets write no price as "$ -".
  if (/^-?$/.test(cell.text)) return { price: noPrice };
  const heading = withoutCurrency(cells.heading('price'));
  const beside = withoutCurrency(cells.text('priceUnit'));
  const { words, value } = cells.amount('price', cell.text);
  // In a price list, a unit column that says "L" or "20 L", with no area, is the price's.
  const listed = readUnit(cells.text('unit'))?.per ? '' : cells.text('unit');
  const written = words || beside.text || packInHeading(heading.text) || listed;
  const pack = written ? readPack(written) : undefined;
  return {
    price: { costPerUnit: Number((value() / (pack?.size ?? 1)).toPrecision(12)), costUnit: pack?.unit ?? null },
    currency: cell.currency ?? beside.currency ?? heading.currency,
  };
}
