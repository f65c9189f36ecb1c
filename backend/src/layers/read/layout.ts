import { limits } from '../../../../domain/limits';
import { Refusal } from '../../../../domain/refusal';
import { textOf, type Cell } from '../../tables/read';
import { columnsFor, splitHeading } from '../headings';
import { checkSize, noPositions } from '../points';

export interface Layout {
  headings: string[];
  firstRow: number;
  /** The columns that give each row's position. */
  place: { x: number; y: number } | { wkt: number };
}

/** Ag Leader's advanced format has no header. What follows the grain varies by monitor. */
// prettier-ignore
const agLeaderHeadings = [
  'Longitude', 'Latitude', 'Flow (lb/s)', 'GPS time', 'Duration (s)', 'Distance (in)', 'Swath (in)', 'Moisture (%)',
  'Header status', 'Pass', 'Serial number', 'Field', 'Load', 'Grain',
];

const isNumber = (text: string) => /^[-−+]?[\d., ]+(e[-+]?\d+)?$/i.test(text);

const isAgLeader = (cells: string[]) =>
  cells.length >= agLeaderHeadings.length && cells.slice(0, 10).every(isNumber) && !isNumber(cells[13] ?? '');

function placeIn(headings: string[]): Layout['place'] | undefined {
  const columns = headings.map((name, index) => ({ name, index }));
  const [x, y, wkt] = (['longitude', 'latitude', 'geometry'] as const).map((role) => columnsFor(role, columns)[0]);
  return x && y ? { x: x.index, y: y.index } : wkt && { wkt: wkt.index };
}

/** Laboratories often put the units in a row of their own, beneath the headings. */
function withUnits(headings: string[], beneath: string[]): string[] | undefined {
  if (beneath.some(isNumber)) return undefined;
  return headings.map((heading, column) => {
    const joined = `${heading} (${beneath[column]?.replace(/^[([](.*)[)\]]$/, '$1')})`;
    return !splitHeading(heading).unit && splitHeading(joined).unit ? joined : heading;
  });
}

export function findLayout(opening: Cell[][]): Layout {
  const width = Math.max(0, ...opening.map((cells) => cells.length));
  checkSize(1, width);
  const rows = opening.map((cells) => cells.map((cell) => textOf(cell).slice(0, limits.nameLength)));
  const noRows = () => new Refusal('layer_no_rows', 'This file has no rows of data.');
  for (const [index, cells] of rows.entries()) {
    if (isAgLeader(cells)) {
      const headings = Array.from({ length: width }, (_, column) => agLeaderHeadings[column] ?? '');
      return { headings, firstRow: index, place: { x: 0, y: 1 } };
    }
    const place = placeIn(cells);
    if (!place) continue;
    const beneath = rows[index + 1];
    if (!beneath) throw noRows();
    const headings = withUnits(cells, beneath);
    return { headings: headings ?? cells, firstRow: index + (headings ? 2 : 1), place };
  }
  if (!rows.length) throw noRows();
  if (rows.every((cells) => cells.filter(isNumber).length > 2)) {
    throw new Refusal('layer_no_header', 'The file has no headings. Add a first row that names its columns.');
  }
  throw noPositions();
}
