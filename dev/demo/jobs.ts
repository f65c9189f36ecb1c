import { randomUUID } from 'node:crypto';
import { daysAfter } from '../../domain/dates';
import type { Demo } from './farm';

export async function seedJobs({ add, fields, productIds, seasonId, today }: Demo) {
  await add('consultant', 'job', [
    {
      seasonId,
      stage: 'recommendation',
      status: 'todo',
      title: 'Stripe rust protection',
      fieldIds: fields.filter((field) => field.crop === 'Wheat').map((field) => field.id),
      dueDate: daysAfter(today, 4),
      waterRateLha: 80,
      lines: [{ id: randomUUID(), productId: productIds.fungicide, rate: 400, unit: 'mL/ha' }],
    },
  ]);
}
