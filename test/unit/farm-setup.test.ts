import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readCoordinates, writeCoordinates } from '../../domain/coordinates';
import { areaByCrop, summariseWork } from '../../domain/overview';
import { can, roles } from '../../domain/permissions';
import { carriedCrops, followingSeason } from '../../domain/seasons';

const field = (id, crop, areaHa, status = 'active') => ({
  id,
  crop,
  areaHa,
  status,
  version: 3,
  seasonId: 'now',
  otherCrops: [],
});

describe('typed coordinates', () => {
  it('give one place however they are written', () => {
    for (const typed of [
      '-34.72, 146.51',
      ' (-34.72,146.51) ',
      '−34.72\t146.51',
      '-34,72; 146,51',
      '-34,72, 146,51',
      '-34,72 146,51',
      '34.72 s 146.51 e',
      '34.72° S, 146.51° E',
      '146.51E 34.72S',
      'S34.72 E146.51',
      '34°43\'12.0"S 146°30\'36.0"E',
      '34º 43,2′ S 146º 30,6′ L',
    ])
      assert.equal(writeCoordinates(readCoordinates(typed)), '-34.72000, 146.51000', typed);
    assert.deepEqual(readCoordinates('12 S, 55 O'), [-55, -12]);
    assert.deepEqual(readCoordinates('41, -93'), [-93, 41]);
  });

  it('give none if they are swapped, partial or not coordinates', () => {
    for (const typed of ['', '146.51, -34.72', '-34.72', '-34,72', '34 N 35 S', '34 E 35 W', "34°75' 146°", 'Wagga'])
      assert.equal(readCoordinates(typed), null, typed);
  });
});

describe('a new season', () => {
  it('is offered a year on from the last', () => {
    assert.deepEqual(followingSeason({ name: 'Safra 2026/27', startDate: '2026-03-01', endDate: '2027-02-28' }), {
      name: 'Safra 2027/28',
      startDate: '2027-03-01',
      endDate: '2028-02-29',
    });
    assert.equal(followingSeason({ name: 'Winter', startDate: '2026-04-01', endDate: '2026-11-30' }).name, '');
  });

  it('takes crops only from fields in use, and leaves their earlier crop', () => {
    const fields = [field('a', 'Wheat', 1), field('b', null, 1), field('c', 'Oats', 1, 'archived')];
    assert.deepEqual(carriedCrops(fields, 'now', 'next'), [
      { id: 'a', version: 3, seasonId: 'now', crop: 'Wheat', otherCrops: [{ seasonId: 'next', crop: 'Wheat' }] },
    ]);
  });
});

describe('the overview', () => {
  it('adds up a crop however it is spelt, without drafts', () => {
    const fields = [field('a', null, 50), field('b', 'Wheat', 10), field('c', ' wheat', 5), field('d', 'Oats', 20)];
    assert.deepEqual(
      areaByCrop([...fields, field('e', 'Oats', 99, 'draft'), field('f', null, 99, 'archived')], 'now'),
      [
        { crop: 'Oats', areaHa: 20, fieldCount: 1 },
        { crop: 'Wheat', areaHa: 15, fieldCount: 2 },
        { crop: null, areaHa: 50, fieldCount: 1 },
      ],
    );
  });

  it('lists a chain once, dated work first, and the latest activity first', () => {
    const job = (id, stage, status, rest = {}) => ({
      id,
      stage,
      status,
      dueDate: null,
      createdAt: '2026-05-02T00:00:00Z',
      ...rest,
    });
    const { open, overdue, recent } = summariseWork(
      [
        job('undated', 'recommendation', 'todo'),
        job('advice', 'recommendation', 'todo', { dueDate: '2026-05-01' }),
        job('order', 'work_order', 'todo', { dueDate: '2026-05-01', chainId: 'advice' }),
        job('sprayed', 'actual', 'done', { appliedOn: '2026-04-01' }),
        job('voided', 'actual', 'cancelled', { appliedOn: '2026-05-03' }),
        job('seen', 'observation', 'done'),
      ],
      '2026-05-05',
    );
    assert.deepEqual(
      [open.map(({ id }) => id), overdue, recent.map(({ id }) => id)],
      [['order', 'undated'], 1, ['seen', 'sprayed']],
    );
  });
});

it('only consultants, precision specialists and managers issue work orders or edit templates and others’ work', () => {
  for (const ability of ['issueWorkOrders', 'editTemplates', 'editOthersWork'] as const)
    assert.deepEqual(
      roles.filter((role) => can(role, ability)),
      ['manager', 'consultant', 'precision'],
    );
});
