import assert from 'node:assert/strict';
import { it } from 'node:test';
import { todayIn } from '../../domain/dates';

it('turns a farm’s date at its own midnight', ({ mock }) => {
  mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-03-01T13:29:59Z') });
  const dates = () => ['Australia/Adelaide', 'UTC'].map(todayIn);
  assert.deepEqual(dates(), ['2027-03-01', '2027-03-01']);
  mock.timers.tick(1000);
  assert.deepEqual(dates(), ['2027-03-02', '2027-03-01']);
});
