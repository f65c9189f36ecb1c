import { boundaryOf } from '../../../domain/geometry/boundary';
import { sumBy } from '../../../domain/lists';
import { MAX_STEPS, rateOfSteps, setpoints } from '../../../domain/prescriptions/ddi';
import type { Zones } from '../../../domain/prescriptions/rate-map';
import { Refusal } from '../../../domain/refusal';
import { childrenOf, partsOfPolygon, type IsoElement, type TaskData } from '../geo-files/task-data';
import { cellCount, numberIn, readGrid } from './isoxml-grid';
import type { ReadTask } from './task';

const MAX_CELLS = 4_000_000;

/** A zone's rates per area. `place` is the position among all its variables, which is the order in a grid's cells. */
function variablesOf(zone: IsoElement | undefined) {
  const seen = new Map<string, number>();
  return (zone ? childrenOf(zone, 'PDV') : []).flatMap(({ attributes: { A = '', B, C: productId = '' } }, place) => {
    const setpoint = setpoints.find(({ ddi }) => parseInt(ddi, 16) === parseInt(A, 16));
    if (!setpoint) return [];
    const kind = `${setpoint.ddi} ${productId}`;
    seen.set(kind, (seen.get(kind) ?? 0) + 1);
    return { key: `${kind} ${seen.get(kind)}`, setpoint, productId, place, value: B };
  });
}
type Variable = ReturnType<typeof variablesOf>[number];

const columnsOf = (zones: IsoElement[]) => [
  ...new Map(zones.flatMap(variablesOf).map((variable) => [variable.key, variable])).values(),
];

function stepsOf(zone: IsoElement | undefined, columns: Variable[]) {
  const values = new Map(variablesOf(zone).map(({ key, value }) => [key, value ?? '']));
  return columns.map(({ key }) => {
    const value = values.get(key) ?? '0';
    if (numberIn(value) <= MAX_STEPS) return numberIn(value);
    throw new Refusal('prescription_rate_invalid', `A zone’s rate, “${value}”, cannot be used.`, { value });
  });
}

const polygonsOf = (element: IsoElement, type?: string) =>
  childrenOf(element, 'PLN')
    .filter(({ attributes }) => !type || attributes.A === type)
    .flatMap(partsOfPolygon);

const byId = (parent: IsoElement, tag: string, id: string | undefined) =>
  childrenOf(parent, tag).find(({ attributes }) => attributes.A === id);

function readZones(task: IsoElement, data: TaskData): (Zones & { columns: Variable[]; steps: number[][] }) | null {
  const zones = childrenOf(task, 'TZN');
  const rated = zones.filter((zone) => variablesOf(zone).length);
  const coded = (code: number) => zones.find(({ attributes }) => numberIn(attributes.A) === code);
  const [grid] = childrenOf(task, 'GRD');
  if (!rated[0]) return null;

  if (grid && numberIn(grid.attributes.I) === 2) {
    const template = coded(numberIn(grid.attributes.J)) ?? rated[0];
    const columns = variablesOf(template);
    if (!columns.length) return null;
    const stepsAt = (bytes: Buffer, at: number) => columns.map(({ place }) => bytes.readInt32LE(at + place * 4));
    return { columns, ...readGrid(grid, data, 4 * childrenOf(template, 'PDV').length, stepsAt) };
  }
  if (grid) {
    const columns = columnsOf(zones);
    return { columns, ...readGrid(grid, data, 1, (bytes, at) => stepsOf(coded(bytes.readUInt8(at)), columns)) };
  }

  const drawn = zones.map((zone) => ({ zone, parts: polygonsOf(zone) })).filter(({ parts }) => parts.length);
  if (drawn.length) {
    const columns = columnsOf(drawn.map(({ zone }) => zone));
    const boundaries = drawn.map(({ parts }) => boundaryOf(parts));
    return { columns, boundaries, steps: drawn.map(({ zone }) => stepsOf(zone, columns)) };
  }

  const flat = coded(numberIn(task.attributes.H)) ?? rated[0];
  const field = byId(data.root, 'PFD', task.attributes.E);
  const parts = field ? polygonsOf(field, '1') : [];
  const columns = variablesOf(flat);
  return { columns, boundaries: parts.length ? [boundaryOf(parts)] : [], steps: [stepsOf(flat, columns)] };
}

function readTask(task: IsoElement, data: TaskData): ReadTask[] {
  const read = readZones(task, data);
  if (!read) return [];
  const { columns, steps, ...zones } = read;
  const name = task.attributes.B || task.attributes.A || '';
  // A negative value is some programs' mark for "no data".
  const rates = steps.map((zone) =>
    columns.map(({ setpoint }, column) => rateOfSteps(Math.max(0, zone[column] ?? 0), setpoint)),
  );
  const named = columns.map(({ productId, setpoint }) => ({
    name: byId(data.root, 'PDT', productId)?.attributes.B || name,
    unit: setpoint.unit,
  }));
  return [{ name, columns: named, map: { rates, ...zones } }];
}

/** The tasks that set a rate per area: by a grid of either type, by polygons, or one for the whole field. */
export function readRateTasks(sets: TaskData[]): ReadTask[] {
  const tasks = sets.flatMap((data) => childrenOf(data.root, 'TSK').map((task) => ({ task, data })));
  const grids = tasks.flatMap(({ task }) => childrenOf(task, 'GRD'));
  if (sumBy(grids, (grid) => cellCount(grid)) > MAX_CELLS) {
    const millions = MAX_CELLS / 1e6;
    const message = `The grids have more than ${millions} million cells. Export one task, or use larger cells.`;
    throw new Refusal('prescription_grid_too_large', message, { millions }, 413);
  }
  return tasks.flatMap(({ task, data }) => readTask(task, data));
}
