import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { roles } from '../../../domain/permissions';
import { entities } from '../../../domain/records';
import { startTestBackend } from '../../support/backend';
import { item, pin } from '../../support/http';
import { callers, form, makeWorld, specimens } from './world';

// Written out by hand from the product's rules, so that a slip in the permission table shows.
// Letters are the roles: Manager, Consultant, Precision, Grower, Staff.
// First who may create, edit and delete their own; then who may edit and delete the manager's.
const allowed = {
  member: ['', ''],
  season: ['MC', 'MC'],
  operator: ['MC', 'MC'],
  asset: ['MC', 'MC'],
  field: ['MC', 'MC'],
  'draft field': ['MCPGS', 'MC'],
  layer: ['MCP', 'MCP'],
  product: ['MCPG', 'MG'],
  template: ['MCP', 'M'],
  observation: ['MCPGS', 'MCP'],
  recommendation: ['MCPG', 'MCP'],
  'work order': ['MCP', 'MCP'],
  actual: ['MCPGS', 'MCPG'],
  controllerFile: ['MCP', 'MCP'],
  pin: ['MCPGS', 'MCP'],
  message: ['MCPGS', 'M'],
  document: ['MCPGS', 'MCP'],
  fieldFinance: ['MCG', 'MCG'],
};

describe('who may write which record', () => {
  let backend, farm, kinds;
  before(async () => {
    backend = await startTestBackend();
    farm = await makeWorld(backend);
    kinds = await specimens(farm);
  });
  after(() => backend.stop());

  it('covers every kind of record', async () => {
    const covered = await Promise.all(Object.keys(allowed).map(async (kind) => (await kinds[kind]())[0]));
    assert.deepEqual(new Set(covered), new Set(entities));
  });

  /** The letters of the callers whose attempt succeeded. Anyone outside the farm shows as `!`. */
  async function whoSucceeds(attempt) {
    let letters = '';
    for (const caller of callers) {
      const outcome = await attempt(caller);
      const member = roles.includes(caller);
      if (outcome === 'ok') letters += member ? caller[0].toUpperCase() : '!';
      else
        assert.match(
          outcome,
          caller === 'nobody' ? /^unauthorized$/ : member ? /^(forbidden|not_found)$/ : /^not_found$/,
        );
    }
    return letters;
  }

  for (const [kind, [own, others]] of Object.entries(allowed)) {
    it(`${kind}: create, update, patch and delete`, async () => {
      const change = async (caller, op, author) => {
        const [entity, payload] = await kinds[kind]();
        const create = item(farm.id, entity, payload);
        const created = await farm.outcome(author, create);
        if (op === 'create' || (created !== 'ok' && kind !== 'member')) return created;
        const entityId = kind === 'member' ? (await farm.stored('member'))[0].id : create.entityId;
        return farm.outcome(caller, item(farm.id, entity, payload, { entityId, op, baseVersion: 1 }));
      };
      for (const op of ['create', 'update', 'patch', 'delete'])
        assert.equal(await whoSucceeds((caller) => change(caller, op, caller)), own, `${op} their own`);
      for (const op of ['update', 'patch', 'delete'])
        assert.equal(await whoSucceeds((caller) => change(caller, op, 'manager')), others, `${op} the manager’s`);
    });
  }

  it('refuses another farm’s ids inside a payload', async () => {
    const other = await makeWorld(backend);
    const { fileKey } = (await other.send('manager', 'POST', '/media', form({ farmId: other.id }))).body;
    const theirs = await specimens(other);
    const idOf = async (kind) => other.add('manager', ...(await theirs[kind]()));
    const attempts = [
      ['job', farm.job({ fieldIds: other.fieldIds })],
      ['job', farm.job({ seasonId: other.seasonId })],
      ['job', farm.job({ stage: 'work_order', parentJobId: await idOf('recommendation') })],
      ['job', farm.job({ lines: [other.line()] })],
      ['job', farm.job({ layerIds: [await idOf('layer')] })],
      ['job', farm.job({ assignments: [{ operatorId: await idOf('operator') }] })],
      ['job', farm.job({ assignments: [{ assetId: await idOf('asset') }] })],
      ['job', farm.job({ photoKeys: [fileKey] })],
      ['pin', pin('', { photoKeys: [fileKey] })],
      ['product', { name: 'Bait', labelDocKey: fileKey }],
      ['document', { title: 'Bait', fileKey }],
      ...(await Promise.all(
        ['field', 'layer', 'template', 'controllerFile', 'message', 'document', 'fieldFinance'].map((kind) =>
          theirs[kind](),
        ),
      )),
    ];
    for (const [entity, payload] of attempts)
      assert.equal(
        await farm.outcome('manager', item(farm.id, entity, payload)),
        'unknown_reference',
        JSON.stringify(payload),
      );
    assert.equal((await farm.send('manager', 'GET', `/media/${fileKey}`)).status, 404);
  });

  it('neither changes nor reveals another farm’s record when given its id', async () => {
    const other = await makeWorld(backend);
    const pinId = await other.add('grower', 'pin', pin('Private'));
    for (const op of ['create', 'update', 'patch', 'delete']) {
      assert.equal(
        await farm.outcome('manager', item(farm.id, 'pin', pin(), { entityId: pinId, op, baseVersion: 1 })),
        'not_found',
      );
      assert.equal(
        await farm.outcome(
          'manager',
          item(farm.id, 'product', { name: 'Mine' }, { entityId: other.productId, op, baseVersion: 1 }),
        ),
        'not_found',
      );
    }
  });

  it('ignores a forged author, farm, version and derived values', async () => {
    const forged = {
      authorId: farm.users.manager.id,
      editorId: farm.users.manager.id,
      authorName: 'Mia',
      farmId: randomUUID(),
      version: 7,
    };
    const history = [{ status: 'todo', userId: farm.users.manager.id, name: 'Mia', at: '2020-01-01T00:00:00Z' }];
    const id = await farm.add(
      'grower',
      'job',
      farm.job({ ...forged, history, status: 'draft', lines: [farm.line(9, { rateCheck: 'ok' })] }),
    );
    const job = (await farm.stored('job')).find((record) => record.id === id);
    const grower = farm.users.grower.id;
    assert.deepEqual(
      [
        job.authorId,
        job.editorId,
        job.authorName,
        job.farmId,
        job.version,
        job.lines[0].rateCheck,
        job.history.map((entry) => entry.userId),
      ],
      [grower, grower, 'Gus Grower', farm.id, 1, 'above', [grower]],
    );
  });

  it('sends staff no price in a pull, a conflict, an earlier version or an export', async () => {
    const own = await makeWorld(backend);
    const productId = await own.add('consultant', 'product', { name: 'Dear', costPerUnit: 7777.01 });
    await own.add('grower', 'fieldFinance', {
      fieldId: own.fieldIds[0],
      seasonId: own.seasonId,
      plannedRevenue: 7777.02,
    });
    const parentJobId = await own.add(
      'consultant',
      'job',
      own.job({ lines: [own.line(1, { productId, costPerUnit: 7777.03 })] }),
    );
    const actual = (line = {}) =>
      own.job({
        stage: 'actual',
        status: 'done',
        parentJobId,
        fieldIds: [own.fieldIds[0]],
        correctionReason: 'Typo',
        lines: [own.line(1, { productId, ...line })],
      });
    const entityId = await own.add('staff', 'job', actual());
    // Enough for a pull to pack them.
    for (let more = 0; more < 4; more++) await own.add('consultant', 'job', own.job());
    const edit = (payload, baseVersion) => item(own.id, 'job', payload, { entityId, op: 'update', baseVersion });
    assert.equal(await own.outcome('grower', edit(actual({ rate: 2, costPerUnit: 7777.04 }), 1)), 'ok');

    const seenBy = async (caller) => ({
      pull: (await own.send(caller, 'GET', `/farms/${own.id}/changes`)).body,
      lines: String((await own.send(caller, 'GET', `/farms/${own.id}/changes?layout=lines&historyBefore=now`)).body),
      columns: String((await own.send(caller, 'GET', `/farms/${own.id}/changes?layout=columns`)).body),
      edited: (await own.send(caller, 'POST', '/sync/outbox', { items: [edit(actual(), 1)] })).body.results[0].record,
      rival: (await own.send(caller, 'POST', '/sync/outbox', { items: [item(own.id, 'job', actual())] })).body
        .results[0].record,
    });
    const [grower, staff] = [await seenBy('grower'), await seenBy('staff')];
    for (const path of Object.keys(grower)) {
      assert.match(JSON.stringify(grower[path]), /7777\.0/, path);
      assert.doesNotMatch(JSON.stringify(staff[path]), /7777\.0/, path);
    }
    assert.equal((await own.send('staff', 'GET', `/farms/${own.id}/archive`)).status, 403);

    assert.equal(await own.outcome('staff', edit(actual({ rate: 2, costPerUnit: 1 }), 2)), 'ok');
    assert.equal((await own.stored('job')).find((job) => job.id === entityId).lines[0].costPerUnit, 7777.04);
  });
});
