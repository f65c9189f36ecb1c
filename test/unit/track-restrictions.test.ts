import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { readPayload } from '../../domain/records/validate';
import { trackRestrictions } from '../../domain/spray/track-restrictions';
import { trackGroups } from '../../domain/track-groups';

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

const at = (time: string) => Date.parse(`2027-03-01T${time}Z`);
const byField = trackGroups((job) => job.fieldIds);
const closedIn = (restrictions) => [north, south].filter((id) => restrictions.get(id)?.entry.until);
const farmWith = (jobs, product?) => ({
  actualsByField: byField(jobs),
  labels: product,
  lookup: { find: (entity) => (entity === 'product' ? product : undefined) },
  timeZone: 'UTC',
});

it('follows re-entry as actuals are added, voided and run out', () => {
  const closed = (jobs, time: string) => closedIn(trackRestrictions(farmWith(jobs), () => at(time))());
  const jobs = [sprayed(north, 4), sprayed(south, 12)];

  assert.deepEqual(closed(jobs.slice(0, 1), '09:00'), [north]);
  assert.deepEqual(closed(jobs, '09:00'), [north, south]);
  assert.deepEqual(closed(jobs, '12:00'), [south]);
  assert.deepEqual(closed([jobs[0], { ...jobs[1], status: 'cancelled' }], '12:00'), []);
});

it('has a screen drawn again when a wait that it shows ends, and not before', () => {
  let time = '09:00';
  const read = trackRestrictions(farmWith([sprayed(north, 4), sprayed(south, 12)]), () => at(time));
  const shown = read();
  assert.deepEqual(closedIn(shown), [north, south]);
  time = '11:59';
  assert.equal(read(), shown);
  time = '12:00';
  assert.notEqual(read(), shown);
  assert.deepEqual(closedIn(read()), [south]);
});

it('closes a field once a label gains the interval that its actual lacked', () => {
  const jobs = [sprayed(north, null)];
  const closed = (reentryHours) => {
    const product = readPayload('product', { name: 'Weedaway', reentryHours });
    return closedIn(trackRestrictions(farmWith(jobs, product), () => at('09:00'))());
  };
  assert.deepEqual([closed(null), closed(4)], [[], [north]]);
});
