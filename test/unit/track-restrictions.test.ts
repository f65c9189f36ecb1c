import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { readPayload } from '../../domain/records/validate';
import { trackRestrictions } from '../../domain/spray/track-restrictions';

const [north, south] = [randomUUID(), randomUUID()];

const sprayed = (fieldId: string, reentryHours: number) =>
  readPayload('job', {
    seasonId: randomUUID(),
    stage: 'actual',
    status: 'done',
    fieldIds: [fieldId],
    spray: { endedAt: '2027-03-01T08:00:00Z' },
    lines: [
      {
        id: randomUUID(),
        productId: randomUUID(),
        rate: 1,
        unit: 'L/ha',
        product: { reentryHours, withholdingDays: 0 },
      },
    ],
  });

it('follows re-entry as actuals are added, voided and run out', () => {
  const read = trackRestrictions();
  const closed = (jobs, time: string) => [
    ...read(
      { jobs, labelSources: [], lookup: { find: () => undefined }, timeZone: 'UTC' },
      Date.parse(`2027-03-01T${time}Z`),
    ).keys(),
  ];
  const jobs = [sprayed(north, 4), sprayed(south, 12)];

  assert.deepEqual(closed(jobs.slice(0, 1), '09:00'), [north]);
  assert.deepEqual(closed(jobs, '09:00'), [north, south]);
  assert.deepEqual(closed(jobs, '12:00'), [south]);
  assert.deepEqual(closed([jobs[0], { ...jobs[1], status: 'cancelled' }], '12:00'), []);
});
