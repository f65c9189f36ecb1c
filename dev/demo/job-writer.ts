import { randomUUID } from 'node:crypto';
import { daysAfter } from '../../domain/dates';
import { spanOn } from '../../domain/spray/times';
import type { RateUnit } from '../../domain/units';
import type { Demo } from './farm';

const machines = ['sprayer', 'spreader', 'seeder', 'harvester'] as const;

/** One pass over some fields. */
export interface Operation {
  title: string;
  machine?: (typeof machines)[number];
  mix?: [product: keyof Demo['productIds'], rate: number, unit: RateUnit, overrideReason?: string][];
  water?: number;
  notes?: string;
  target?: string;
  growthStage?: string;
}

interface Plan {
  id: string;
  operation: Operation;
  content: { fieldIds: string[] } & Record<string, unknown>;
}

/** Writes a chain's steps as the people who would: the consultant plans, the manager orders and staff record. */
export function jobWriter({ add, farm, people, productIds, operatorIds, assetIds }: Demo) {
  async function write(role: 'consultant' | 'manager', operation: Operation, content: Plan['content']): Promise<Plan> {
    const [id = ''] = await add(role, 'job', [content]);
    return { id, operation, content };
  }

  const plan = (operation: Operation, content: Plan['content']) =>
    write('consultant', operation, {
      stage: 'recommendation',
      status: 'todo',
      title: operation.title,
      notes: operation.notes,
      waterRateLha: operation.water,
      lines: operation.mix?.map(([product, rate, unit, overrideReason]) => ({
        id: randomUUID(),
        productId: productIds[product],
        rate,
        unit,
        overrideReason,
      })),
      ...content,
    });

  function order({ id, operation, content }: Plan, operator = 0) {
    const assetId = operation.machine && assetIds[machines.indexOf(operation.machine)];
    const assignments = [{ operatorId: operatorIds[operator], assetId }];
    return write('manager', operation, { ...content, stage: 'work_order', parentJobId: id, assignments });
  }

  function actual({ id, operation, content }: Plan, index: number, appliedOn: string, times: object) {
    const spray = {
      ...times,
      target: operation.target,
      growthStage: operation.growthStage,
      applicator: people.staff.displayName,
      licenceNumber: 'DEMO-48213',
      equipment: {
        sprayer: '36 m boom sprayer',
        spreader: 'Twin-disc fertiliser cart',
        seeder: '12 m air seeder',
        harvester: 'Header',
      }[operation.machine ?? 'sprayer'],
      windSpeedKmh: 6 + ((index * 5) % 9),
      windDirection: ['W', 'SW', 'NW'][index % 3],
      temperatureC: 14 + ((index * 7) % 10),
    };
    const fieldIds = content.fieldIds.slice(index, index + 1);
    const record = { stage: 'actual', status: 'done', dueDate: null, notes: '', photoKeys: [], location: null };
    return { ...content, ...record, parentJobId: id, fieldIds, appliedOn, spray: operation.mix && spray };
  }

  /** Records every field of a work order, three to a day, ending on `lastDay`. */
  const finish = (workOrder: Plan, lastDay: string) =>
    add(
      'staff',
      'job',
      workOrder.content.fieldIds.map((_id, index, { length }) => {
        const day = daysAfter(lastDay, Math.floor(index / 3) - Math.floor((length - 1) / 3));
        const [start = null, end = null] =
          [
            ['06:30', '08:45'],
            ['09:15', '11:20'],
            ['15:40', '17:50'],
          ][index % 3] ?? [];
        return actual(workOrder, index, day, spanOn(day, start, end, farm.timeZone));
      }),
    );

  return { plan, order, actual, finish };
}
