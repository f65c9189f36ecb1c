import { NO_ZONE, type ZoneGrid } from '../../../domain/prescriptions/rate-map';
import { Refusal } from '../../../domain/refusal';
import { inDegrees } from '../geo-files/projection';
import type { IsoElement, TaskData } from '../geo-files/task-data';

/** Some programs write their numbers with the decimal comma of the computer that they run on. */
export const numberIn = (text: string | undefined) => Number(text?.trim().replace(',', '.') || NaN);

export const cellCount = ({ attributes: { E, F } }: IsoElement) => Math.abs(numberIn(E) * numberIn(F)) || 0;

/** The grid's own `H`, its length in bytes, is often wrong, so the file's real length is what counts. */
function openGrid({ attributes }: IsoElement, data: TaskData, cellBytes: number) {
  const name = `${attributes.G?.replace(/\.bin$/i, '') ?? 'GRD'}.BIN`;
  const bytes = data.file(name);
  if (!bytes) {
    const message = `The task data needs “${name}”. Zip the whole TASKDATA folder.`;
    throw new Refusal('task_data_incomplete', message, { name });
  }
  const frame = {
    south: numberIn(attributes.A),
    west: numberIn(attributes.B),
    cellHeight: numberIn(attributes.C),
    cellWidth: numberIn(attributes.D),
    columns: numberIn(attributes.E),
    rows: numberIn(attributes.F),
  };
  const sound =
    inDegrees(frame.west, frame.south) &&
    [frame.cellHeight, frame.cellWidth].every((size) => size > 0 && size <= 1) &&
    [frame.columns, frame.rows].every((count) => Number.isInteger(count) && count > 0) &&
    Math.floor(bytes.length / (frame.columns * frame.rows)) === cellBytes;
  if (!sound) {
    const message = `The grid “${name}” does not match its task’s description of it. Export it again.`;
    throw new Refusal('prescription_grid_damaged', message, { name });
  }
  return { frame, bytes };
}

/** A grid, with a zone for each different set of values in its cells. A cell of zeros is in no zone. */
export function readGrid(
  element: IsoElement,
  data: TaskData,
  cellBytes: number,
  stepsAt: (bytes: Buffer, offset: number) => number[],
): { grid: ZoneGrid; steps: number[][] } {
  const { frame, bytes } = openGrid(element, data, cellBytes);
  const steps: number[][] = [];
  const zones = new Map<number | string, number>();
  const cells = Array.from({ length: frame.columns * frame.rows }, (_, cell) => {
    const at = cell * cellBytes;
    const key = cellBytes <= 4 ? bytes.readIntLE(at, cellBytes) : bytes.toString('latin1', at, at + cellBytes);
    let zone = zones.get(key);
    if (zone === undefined) {
      const values = stepsAt(bytes, at);
      zone = values.some((value) => value > 0) ? steps.push(values) - 1 : NO_ZONE;
      zones.set(key, zone);
    }
    return zone;
  });
  return { grid: { ...frame, cells }, steps };
}
