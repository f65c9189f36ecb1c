import { sumOf } from '../lists';

// Records of one kind repeat their property names and most of their values. Written property by property instead,
// jobs take a fifth of the text, and once read back they share their repeated strings.

/** A list of JSON values, in whichever form suits them. */
export type Column =
  | unknown[]
  | { same: unknown }
  | { choices: unknown[]; picks: number[] }
  /** Arrays, end to end. */
  | { lengths: Column; items: Column }
  /** Objects with the same properties. */
  | { properties: [name: string, values: Column][] }
  /** Values of several shapes. Each pick takes the next value of one group. */
  | { groups: [count: number, values: Column][]; picks: number[] };

type Loose = Record<string, unknown>;

const isPlain = (value: unknown) => typeof value !== 'object' || value === null;

const shapeOf = (value: unknown) =>
  isPlain(value) ? 'plain' : Array.isArray(value) ? 'array' : JSON.stringify(Object.keys(value as Loose));

function hasProperties(value: unknown, names: string[]) {
  if (isPlain(value) || Array.isArray(value)) return false;
  let count = 0;
  for (const name in value as Loose) if (name !== names[count++]) return false;
  return count === names.length;
}

function numbered<T>(values: T[]) {
  const numbers = new Map<T, number>();
  const picks = values.map((value) => numbers.get(value) ?? numbers.set(value, numbers.size).size - 1);
  return { choices: [...numbers.keys()], picks };
}

function plainColumn(values: unknown[]): Column {
  const [first] = values;
  if (values.length && values.every((value) => value === first)) return { same: first };
  if (!values.some((value) => typeof value === 'string')) return values;
  const column = numbered(values);
  return column.choices.length < values.length * 0.8 ? column : values;
}

function arrayColumn(arrays: unknown[][]): Column {
  const items = [];
  for (const array of arrays) for (const item of array) items.push(item);
  // Positions have nothing to share.
  if (typeof items[0] === 'number') return arrays;
  return { lengths: plainColumn(arrays.map((array) => array.length)), items: toColumn(items) };
}

function objectColumn(objects: Loose[], names: string[]): Column {
  const rows = objects.map((object) => Object.values(object));
  // JSON leaves such a property out.
  if (rows.some((row) => row.includes(undefined))) return toColumn(JSON.parse(JSON.stringify(objects)) as Loose[]);
  // A few objects that repeat, as a product's facts do, are written once and shared. Their first value tells them apart.
  const { choices, picks } = numbered(rows.map(([first]) => first));
  if (choices.length < rows.length / 4) {
    const models = new Map(rows.map((row) => [row[0], row]));
    if (rows.every((row) => models.get(row[0])?.every((value, index) => value === row[index])))
      return { choices: choices.map((_, pick) => objects[picks.indexOf(pick)]), picks };
  }
  return { properties: names.map((name, index) => [name, toColumn(rows.map((row) => row[index]))]) };
}

function mixedColumn(values: unknown[]): Column {
  const { choices: shapes, picks } = numbered(values.map(shapeOf));
  const groups = shapes.map((): unknown[] => []);
  picks.forEach((pick, index) => groups[pick]?.push(values[index]));
  return { groups: groups.map((group) => [group.length, toColumn(group)]), picks };
}

export function toColumn(values: unknown[]): Column {
  if (values.every(isPlain)) return plainColumn(values);
  if (values.every((value) => Array.isArray(value))) return arrayColumn(values);
  const names = Object.keys(values[0] ?? {});
  const alike = values.every((value) => hasProperties(value, names));
  return alike ? objectColumn(values as Loose[], names) : mixedColumn(values);
}

const EMPTY = Object.freeze([]);

function toObjects(properties: [string, Column][], count: number) {
  const template: Loose = Object.fromEntries(
    properties.map(([name, column]) => [name, 'same' in column ? column.same : null]),
  );
  const objects = new Array<Loose>(count).fill(template).map((object) => ({ ...object }));
  for (const [name, column] of properties) {
    if ('same' in column) continue;
    const values = fromColumn(column, count);
    objects.forEach((object, index) => (object[name] = values[index]));
  }
  return objects;
}

export function fromColumn(column: Column, count: number): unknown[] {
  if (Array.isArray(column)) return column;
  if ('same' in column) return new Array<unknown>(count).fill(column.same);
  if ('choices' in column) return column.picks.map((pick) => column.choices[pick]);
  if ('properties' in column) return toObjects(column.properties, count);
  if ('groups' in column) {
    const groups = column.groups.map(([size, values]) => fromColumn(values, size).reverse());
    return column.picks.map((pick) => groups[pick]?.pop());
  }
  const lengths = fromColumn(column.lengths, count) as number[];
  const items = fromColumn(column.items, sumOf(lengths));
  let end = 0;
  return lengths.map((length) => (length ? items.slice(end, (end += length)) : EMPTY));
}
