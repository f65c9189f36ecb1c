import { CsvRows } from '../../tables/csv';
import { decimalMarkOf, type DecimalMark } from '../../tables/numbers';
import { textOf, type Cell, type Rows } from '../../tables/read';
import { splitHeading } from '../headings';
import { markByte, readPlain } from './decimal';
import { resultIn } from './results';

/** The unit that follows every number of a column, as in `12 ppm`, or ''. */
function unitInCells(cells: Cell[]): string {
  const units = cells.map((cell) => /^-?[\d.,]+ ?(.{0,12})$/.exec(textOf(cell))?.[1]);
  const [unit, another] = new Set(units.filter((each) => each !== undefined));
  return unit && another === undefined && /^[\p{L}%]/u.test(unit) ? splitHeading(`value (${unit})`).unit : '';
}

const isDateOrTime = (cell: Cell) => /^\d+[-/:]\d+[-/:]\d/.test(textOf(cell));

/** Gathers a table's column as numbers. Its first cells show how to read the rest. */
export class ColumnReader {
  readonly name: string;
  values = new Float64Array();
  /** The first cell as written, or as many as `keepText` asked for. */
  readonly texts: string[] = [];
  private textRows = 1;
  private readonly mark: DecimalMark;
  private readonly markByte: number;
  private readonly unit: string;
  private readonly isClock: boolean;
  /** A monitor's columns of text mostly repeat the row before. */
  private lastCell: Cell = '';
  private lastValue = NaN;

  constructor(
    private readonly column: number,
    heading: string,
    sample: Cell[],
    fileMark: DecimalMark,
  ) {
    this.mark = decimalMarkOf(sample) ?? fileMark;
    this.markByte = markByte(this.mark);
    this.unit = unitInCells(sample);
    this.isClock = sample.length > 0 && sample.every(isDateOrTime);
    this.name = this.unit && !splitHeading(heading).unit ? `${heading} (${this.unit})` : heading;
  }

  keepText(rows: number) {
    this.textRows = rows;
  }

  makeRoom(capacity: number) {
    const longer = new Float64Array(capacity);
    longer.set(this.values);
    this.values = longer;
  }

  read(row: Rows, index: number) {
    const { column, values } = this;
    if (index < this.textRows) this.texts.push(textOf(row.at(column)));
    if (this.isClock || column >= row.length) values[index] = NaN;
    else if (
      this.unit ||
      !(row instanceof CsvRows) ||
      !readPlain(row.bytes, row.starts[column] ?? 0, row.ends[column] ?? 0, this.markByte, values, index)
    ) {
      values[index] = this.resultIn(row.at(column));
    }
  }

  private resultIn(cell: Cell): number {
    if (cell !== this.lastCell) {
      const { unit, mark } = this;
      this.lastCell = cell;
      this.lastValue = resultIn(unit && typeof cell === 'string' ? textOf(cell).replace(unit, '') : cell, mark);
    }
    return this.lastValue;
  }
}
