import { decimalMarkOf, type DecimalMark } from '../../tables/numbers';
import { textOf, type Cell } from '../../tables/read';
import { splitHeading } from '../headings';
import { decimalInText } from './decimal';
import { resultIn } from './results';

/** The unit that follows every number of a column, as in `12 ppm`, or ''. */
function unitInCells(cells: Cell[]): string {
  const units = cells.map((cell) => /^-?[\d.,]+ ?(.{0,12})$/.exec(textOf(cell))?.[1]);
  const [unit, another] = new Set(units.filter((each) => each !== undefined));
  return unit && another === undefined && /^[\p{L}%]/u.test(unit) ? splitHeading(`value (${unit})`).unit : '';
}

const isDateOrTime = (cell: Cell) => /^\d+[-/:]\d+[-/:]\d/.test(textOf(cell));

/** A column's name, and how to read its cells as numbers, going by its first cells. */
export function columnReader(heading: string, sample: Cell[], fileMark: DecimalMark) {
  const mark = decimalMarkOf(sample) ?? fileMark;
  const unit = unitInCells(sample);
  const isClock = sample.length > 0 && sample.every(isDateOrTime);
  // A monitor's columns of text mostly repeat the row before.
  const last = { cell: '' as Cell, value: NaN };
  function readAny(cell: Cell): number {
    if (cell === last.cell) return last.value;
    last.cell = cell;
    return (last.value = resultIn(unit && typeof cell === 'string' ? textOf(cell).replace(unit, '') : cell, mark));
  }
  return {
    name: unit && !splitHeading(heading).unit ? `${heading} (${unit})` : heading,
    /** It stores the number itself, because V8 allocates for each one that is returned. */
    readInto(values: Float64Array, row: number, cell: Cell) {
      const plain = isClock || typeof cell !== 'string' ? NaN : decimalInText(cell, mark);
      values[row] = plain;
      if (!isClock && Number.isNaN(plain)) values[row] = readAny(cell);
    },
  };
}
