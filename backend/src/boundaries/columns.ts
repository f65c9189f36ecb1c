import { limits } from '../../../domain/limits';
import { fold } from '../../../domain/search';
import type { PolygonFeature } from '../geo-files/shapefile';

const MOST_COLUMNS = 60;

const fieldWord = '(field|fld|paddock|pdk|parcel|parcela|parcelle|perceel|block|plot|lote|potrero|talhao|schlag|mark)';
const nameWord = '(name?|nm|nombre|nome?|naam|navn|title|label)';

/** The likeliest first. Each is tried on a column's letters alone, so `FIELD_NAME` reads `fieldname`. */
const nameColumns = [
  new RegExp(`^(${fieldWord}${nameWord}|${nameWord}(del?|do)?${fieldWord})$`),
  new RegExp(`^${nameWord}$`),
  new RegExp(`^${fieldWord}$`),
  /^(?!farm|client|grower|org|owner|crop|file|layer).*name$/,
  new RegExp(`^${fieldWord}(id|no|nr|num|number|code)$`),
];
const cropColumn = /^(crop(name|type)?|cultivo|cultura)$/;

interface Column {
  name: string;
  values: string[];
}

function asText(value: unknown): string {
  if (typeof value === 'number') return Number.isFinite(value) ? String(value) : '';
  if (typeof value !== 'string') return '';
  return value
    .trim()
    .slice(0, limits.nameLength)
    .replace(/[\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

const lettersOf = (name: string) => fold(name.slice(0, limits.nameLength)).replace(/[^a-z]/g, '');

/** The features' attributes as text, without the columns that are empty throughout. */
export function columnsOf(features: readonly PolygonFeature[]): Column[] {
  const isLikely = (name: string) => [...nameColumns, cropColumn].some((pattern) => pattern.test(lettersOf(name)));
  return [...new Set(features.flatMap(({ properties }) => Object.keys(properties)))]
    .filter((name, index) => name && (index < MOST_COLUMNS || isLikely(name)))
    .slice(0, MOST_COLUMNS * 2)
    .map((name) => ({ name, values: features.map(({ properties }) => asText(properties[name])) }))
    .filter(({ values }) => values.some(Boolean));
}

const variety = ({ values }: Column) => new Set(values).size;
const mostVaried = (columns: Column[]) => columns.sort((a, b) => variety(b) - variety(a))[0];
const titled = (columns: Column[], pattern: RegExp) => columns.filter(({ name }) => pattern.test(lettersOf(name)));

/** The column most likely to name the fields: by its title, or else the words that differ most from row to row. */
export function suggestNameColumn(columns: Column[]): Column | undefined {
  const byTitle = nameColumns.flatMap((pattern) => titled(columns, pattern));
  const named = byTitle.find((column) => variety(column) > 1) ?? byTitle[0];
  // A lone shape is better named after its file than after a row number.
  if (named || columns[0]?.values.length === 1) return named;
  const worded = columns.filter(({ values }) => values.some((value) => Number.isNaN(Number(value))));
  return titled(columns, /^id$/)[0] ?? mostVaried(worded);
}

export const suggestCropColumn = (columns: Column[]): Column | undefined => titled(columns, cropColumn)[0];
