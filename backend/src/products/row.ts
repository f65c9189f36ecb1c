import type { ImportedProduct } from '../../../domain/products/import';
import { readPayload } from '../../../domain/records/validate';
import { checkLabelRanges } from '../../../domain/rules/catalogue';
import { fold } from '../../../domain/search';
import type { RateUnit } from '../../../domain/units';
import { badValue, type Cells } from './cells';
import { readPrice } from './price';
import { readLimits } from './rates';

const periods = [
  { names: /\b(h|hs|hrs?|hours?|horas?)\b/, hours: 1 },
  { names: /\b(d|days?|dias?)\b/, hours: 24 },
  { names: /\b(w|wks?|weeks?|semanas?)\b/, hours: 168 },
];

const hoursIn = (text: string) => {
  const words = fold(text.replace(/_|(?<=[a-z])(?=[A-Z])/g, ' '));
  return periods.find(({ names }) => names.test(words))?.hours;
};

/** What labels say where they set no time. It is kept as unknown, never as zero. */
const NO_SET_TIME = /^\D*\b(dry|dried|not required|nr|seque|secagem|secado|nao determinado|no aplica)\b\D*$/;

function readInterval(cells: Cells, column: 'reentryHours' | 'withholdingDays'): number | null {
  const text = cells.text(column);
  if (!text || NO_SET_TIME.test(fold(text))) return null;
  const stored = column === 'reentryHours' ? 1 : 24;
  const { words, value } = cells.amount(column);
  const written = words ? hoursIn(words) : (hoursIn(cells.heading(column)) ?? stored);
  if (!written || /\d/.test(words)) throw badValue(text, cells.heading(column));
  return (value({ max: 87_600 / written }) * written) / stored;
}

function readCount(cells: Cells, column: 'seedsPerBag' | 'maxUses'): number | null {
  const text = cells.text(column);
  if (!text) return null;
  const { words, value } = cells.amount(column);
  const count = value(column === 'maxUses' ? { positive: true, max: 1000 } : { positive: true, counted: true });
  const plainWords = /^(x|(seed|sem|kernel|use|uso|ap|spray|time|vez|vece)\D*)?$/i.test(words);
  if (!Number.isInteger(count) || !plainWords) throw badValue(text, cells.heading(column));
  return count;
}

/** One row as a product. With a crop, its rates are that crop's; without, they are the general range. */
export function readRow(cells: Cells, name: string, fallbackUnit: RateUnit | undefined) {
  const seedsPerBag = readCount(cells, 'seedsPerBag');
  const { unit, minRate, maxRate, seasonMax } = readLimits(cells, fallbackUnit, seedsPerBag);
  const { price, currency } = readPrice(cells, unit);
  const perCrop = {
    seasonMax,
    maxUses: readCount(cells, 'maxUses'),
    withholdingDays: readInterval(cells, 'withholdingDays'),
  };
  const crops = cells
    .text('crop')
    .split(/\s*[,;/](?![^(]*\))\s*/)
    .filter(Boolean);

  const payload = readPayload('product', {
    name,
    activeIngredient: cells.text('activeIngredient'),
    unit: unit ?? 'L/ha',
    method: null,
    labelMinRate: crops.length ? null : minRate,
    labelMaxRate: crops.length ? null : maxRate,
    seedsPerBag,
    ...price,
    labelDocKey: null,
    sdsDocKey: null,
    registrationNumber: cells.text('registrationNumber'),
    modeOfAction: cells.text('modeOfAction'),
    reentryHours: readInterval(cells, 'reentryHours'),
    cropLabels: [...new Set(crops)].map((crop) => ({ crop, minRate, maxRate, ...perCrop })),
  });
  checkLabelRanges(payload);
  const product: ImportedProduct = { ...payload, unit };
  return { product, currency, needsCrop: !crops.length && Object.values(perCrop).some((value) => value !== null) };
}
