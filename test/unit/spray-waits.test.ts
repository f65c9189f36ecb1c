import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { restrictionsByField } from '../../domain/spray/restrictions';
import { spanOn, wallClock } from '../../domain/spray/times';

const ZONE = 'America/Chicago';

const line = (name: string, reentryHours = null, withholdingDays = null, unit = 'L/ha') => ({
  productId: name,
  unit,
  product: { name, reentryHours, withholdingDays },
});
const actual = (appliedOn: string, endTime: string | null, lines, rest = {}) => ({
  stage: 'actual',
  status: 'done',
  fieldIds: ['north'],
  appliedOn,
  spray: { crop: 'Wheat', ...spanOn(appliedOn, null, endTime, ZONE) },
  lines,
  ...rest,
});
const waitsAt = (now: string, jobs, catalogue = {}) =>
  restrictionsByField(jobs, { find: (_entity, id) => catalogue[id] }, ZONE, Date.parse(now)).get('north');
const local = (instant: string) => wallClock(ZONE)(Date.parse(instant));

describe('re-entry and harvest waits', () => {
  it('run in elapsed hours across both clock changes', () => {
    const after = (date: string) => waitsAt(`${date}T23:00Z`, [actual(date, '16:00', [line('A', 24, 2)])]);
    assert.equal(local(after('2026-03-07').entry.until), '2026-03-08 17:00');
    assert.equal(local(after('2026-03-07').harvest.until), '2026-03-09 17:00');
    assert.equal(local(after('2026-10-31').entry.until), '2026-11-01 15:00');
  });

  it('take the longest interval of any product, in this mix or an earlier one', () => {
    const jobs = [
      actual('2026-06-01', '10:00', [line('Short', 4, 30), line('Long', 72, 1)]),
      actual('2026-06-02', '10:00', [line('Later', 12, 7)]),
    ];
    const { entry, harvest } = waitsAt('2026-06-02T16:00Z', jobs);
    assert.deepEqual([entry.product, local(entry.until)], ['Long', '2026-06-04 10:00']);
    assert.deepEqual([harvest.product, local(harvest.until)], ['Short', '2026-07-01 10:00']);
    assert.equal(waitsAt(entry.until, jobs).entry.until, null);
    assert.equal(waitsAt(harvest.until, jobs), undefined);
  });

  it('count from the end of the farm’s day when no end time was recorded', () => {
    const { entry } = waitsAt('2026-06-01T15:00Z', [actual('2026-06-01', null, [line('A', 12, 0)])]);
    assert.equal(local(entry.until), '2026-06-02 12:00');
  });

  it('put an end that is before the start on the next day', () => {
    assert.equal(local(spanOn('2026-06-30', '22:00', '01:30', ZONE).endedAt), '2026-07-01 01:30');
  });

  it('are unknown, not clear, until the missing interval is entered', () => {
    const jobs = [
      actual('2026-06-01', '10:00', [line('Known', 4, 0), line('Mystery'), line('Seed', null, null, 'bags/ha')]),
    ];
    assert.deepEqual(waitsAt('2026-06-03T00:00Z', jobs).entry, { until: null, product: '', unknown: ['Mystery'] });
    const Mystery = { reentryHours: 96, cropLabels: [{ crop: 'wheat', withholdingDays: 10 }] };
    const { entry, harvest } = waitsAt('2026-06-03T00:00Z', jobs, { Mystery });
    assert.deepEqual(
      [local(entry.until), local(harvest.until), entry.unknown],
      ['2026-06-05 10:00', '2026-06-11 10:00', []],
    );
  });

  it('ignore plans, drafts and voided records', () => {
    const jobs = [{ stage: 'work_order', status: 'todo' }, { status: 'draft' }, { status: 'cancelled' }].map((rest) =>
      actual('2026-06-01', '10:00', [line('A', 48, 10)], rest),
    );
    assert.equal(waitsAt('2026-06-01T16:00Z', jobs), undefined);
  });
});
