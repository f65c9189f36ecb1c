import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { actionsOn } from '../../domain/jobs/actions';
import { arrangeJobs } from '../../domain/jobs/list';
import { seasonForNewJob } from '../../domain/jobs/season';
import { isOverdue, jobsDueByField, openWork } from '../../domain/jobs/todo';

const TODAY = '2026-06-10';
const job = (id: string, stage: string, rest = {}) => ({
  id,
  stage,
  status: 'todo',
  chainId: id,
  fieldIds: ['north', 'south'],
  dueDate: TODAY,
  appliedOn: null,
  moreToDo: false,
  lines: [{}],
  assignments: [],
  authorId: 'consultant',
  createdAt: '2026-06-01T00:00:00Z',
  ...rest,
});
const ids = (jobs) => jobs.map(({ id }) => id);
const due = (jobs) => Object.fromEntries(jobsDueByField(jobs, TODAY));

const advice = job('advice', 'recommendation');
const order = job('order', 'work_order', { chainId: 'advice' });
const northOrder = { ...order, fieldIds: ['north'] };
const northDone = job('actual', 'actual', { chainId: 'advice', status: 'done', fieldIds: ['north'] });

describe('open work', () => {
  it('counts a chain once, and a finished field not at all', () => {
    assert.deepEqual(ids(openWork([advice, order, northDone])), ['order']);
    assert.deepEqual(due([advice, order]), { north: 1, south: 1 });
    assert.deepEqual(due([advice, order, northDone]), { south: 1 });
    assert.deepEqual(due([advice, order, { ...northDone, moreToDo: true }]), { north: 1, south: 1 });
  });

  it('is due from overdue to seven days ahead, and never as a draft or with no date', () => {
    const counted = (rest) => due([job('one', 'work_order', rest)]).north ?? 0;
    const dates = ['2026-01-01', '2026-06-17', '2026-06-18', null];
    assert.deepEqual(
      dates.map((dueDate) => counted({ dueDate })),
      [1, 1, 0, 0],
    );
    assert.equal(counted({ status: 'draft' }), 0);
    assert.deepEqual([isOverdue(advice, TODAY), isOverdue(advice, '2026-06-11')], [false, true]);
  });

  it('leaves with the recommendation the fields that its work order does not cover', () => {
    assert.deepEqual(due([advice, northOrder]), { north: 1, south: 1 });
    assert.deepEqual(ids(openWork([advice, { ...northOrder, status: 'done' }, northDone])), ['advice']);
    assert.deepEqual([...arrangeJobs([advice, northOrder], new Set()).superseded], []);
    assert.deepEqual([...arrangeJobs([advice, order], new Set()).superseded], ['advice']);
    assert.deepEqual([...arrangeJobs([advice, { ...order, status: 'cancelled' }], new Set()).superseded], []);
  });

  it('is listed with one’s own work first, then by due date', () => {
    const jobs = [
      job('undated', 'work_order', { dueDate: null }),
      job('soon', 'work_order'),
      job('mine', 'work_order', { dueDate: '2026-09-01', assignments: [{ operatorId: 'me' }] }),
      job('late', 'work_order', { dueDate: '2026-05-01' }),
    ];
    assert.deepEqual(ids(arrangeJobs(jobs, new Set(['me'])).todo), ['mine', 'late', 'soon', 'undated']);
  });
});

describe('the actions on a job', () => {
  const offered = (role: string, subject, chain = [subject]) =>
    Object.entries(actionsOn(subject, chain, { role, userId: role })).flatMap(([name, may]) => (may ? name : []));

  it('follow the role', () => {
    assert.deepEqual(offered('manager', advice), ['edit', 'approve', 'record', 'duplicate', 'cancel']);
    assert.deepEqual(offered('grower', advice), ['record', 'duplicate']);
    assert.deepEqual(offered('staff', order), ['record']);
    assert.deepEqual(offered('grower', northDone), ['edit', 'duplicate', 'void']);
  });

  it('pass from a recommendation to its work order', () => {
    assert.deepEqual(offered('manager', advice, [advice, order]), ['edit', 'duplicate']);
  });
});

describe('the season of a new job', () => {
  const seasons = [2025, 2026, 2027].map((id) => ({ id, startDate: `${id}-01-01`, endDate: `${id}-12-31` }));
  const [past, present, coming] = seasons;
  const seasonFor = (date, viewed) => seasonForNewJob(date, TODAY, seasons, viewed).id;

  it('is the one that its date falls in, else the one in view', () => {
    assert.deepEqual([seasonFor('2027-02-01', present), seasonFor('2031-02-01', present)], [2027, 2026]);
  });

  it('with no date is today’s, unless a coming season is being planned', () => {
    assert.deepEqual([seasonFor(null, past), seasonFor(null, coming)], [2026, 2027]);
  });
});
