import assert from 'node:assert/strict';
import { rowsById } from '../../backend/src/sync/repository';
import { actorOf } from '../../domain/account';
import { costsToDate } from '../../domain/money/economics';
import { entities } from '../../domain/records';
import { fileKeysOf, revealTo } from '../../domain/rules';
import { markerProperty } from './work';

const markerOf = (entity: string, content) => String(content[markerProperty[entity]]);

/**
 * What the backend acknowledged, whether or not the reply reached the device, checked against what
 * PostgreSQL holds. Gives how often each marker was applied, and the records that were ever deleted.
 */
async function audit(pool, farm, devices) {
  const acknowledged = new Map<string, { claim: string; version: number; removal: boolean }[]>();
  for (const { items, results } of devices.flatMap(({ link }) => link.pushes)) {
    for (const [index, item] of items.entries()) {
      const { status, version } = results[index];
      const earlier = acknowledged.get(item.entityId) ?? [];
      if (status === 'ok')
        acknowledged.set(item.entityId, [...earlier, { claim: claimOf(item), version, removal: !item.payload }]);
    }
  }

  const applied = new Map<string, number>();
  const deleted = new Map<string, { status?: string }>();
  const rows = await rowsById(pool, farm.id, [...acknowledged.keys()]);
  assert.equal(rows.length, acknowledged.size, 'an acknowledged record is not in the database');
  for (const { entity, record, deleted: isDeleted } of rows) {
    const acks = acknowledged.get(record.id);
    const removedAt = new Set(acks.filter((ack) => ack.removal).map((ack) => ack.version));
    const claims = new Map<number, string>();
    for (const { claim, version } of acks.filter((ack) => !removedAt.has(ack.version))) {
      assert.equal(claims.get(version) ?? claim, claim, 'a write replaced a version that it had not seen');
      claims.set(version, claim);
    }
    for (const claim of claims.values()) applied.set(claim, (applied.get(claim) ?? 0) + 1);
    if (removedAt.size) deleted.set(record.id, record);
    if (!isDeleted)
      assert.equal(
        markerOf(entity, record),
        claims.get(Math.max(...claims.keys())),
        'the database lacks the last acknowledged save',
      );
  }
  return { applied, deleted };
}

/** Each confirmed save was applied exactly once, or waits where its user can see it, or they gave it up. */
export async function checkSaves({ pool, farm, devices, confirmed, givenUp }) {
  const { applied, deleted } = await audit(pool, farm, devices);
  const waiting = new Set(devices.flatMap(({ app }) => app.outbox.map(({ item }) => claimOf(item))));
  for (const [marker, times] of applied) assert.equal(times, 1, `save ${marker} was applied more than once`);

  for (const { claim, id, removal } of confirmed) {
    const ends = [removal ? deleted.has(id) : applied.has(claim), waiting.has(claim), givenUp.has(claim)].filter(
      Boolean,
    ).length;
    const lostToDelete = deleted.get(id)?.status === 'draft';
    assert.ok(ends > 0 || lostToDelete, `save ${claim} was lost`);
    assert.ok(ends < 2 || removal, `save ${claim} was applied, yet its user was told otherwise`);
  }
  for (const { app } of devices) {
    assert.ok(
      !app.outbox.length || app.outbox.some((entry) => entry.verdict),
      'an outbox is stuck with nothing for its user to decide',
    );
  }
}

export const claimOf = ({ entity, entityId, payload }) => (payload ? markerOf(entity, payload) : `delete ${entityId}`);

/** With every outbox empty: devices equal the server, files arrived whole, and costs are the sum of the actuals. */
export async function checkAgreement({ farm, devices, files }) {
  for (const entity of entities) {
    const stored = await farm.stored(entity);
    for (const { app, role } of devices) {
      const visible = stored.flatMap((record) => revealTo(actorOf(farm.users[role], role), entity, record) ?? []);
      const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
      assert.deepEqual(byId(app.table(entity).all()), byId(visible));
    }
    for (const fileKey of stored.flatMap((record) => fileKeysOf(entity, record))) {
      const bytes = await devices[0].app.session.api.request({ url: `/media/${fileKey}`, responseType: 'arraybuffer' });
      assert.deepEqual(Buffer.from(bytes), files.get(fileKey));
    }
  }

  const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);
  const actuals = (await farm.stored('job')).filter((job) => job.stage === 'actual' && job.status === 'done');
  const spent = sum(
    actuals.flatMap((job) => job.lines.map((line) => line.rate * job.treatedAreaHa * line.costPerUnit)),
  );
  for (const { app } of devices.filter(({ role }) => role !== 'staff')) {
    const shown = sum(
      [...costsToDate(app.table('job').counted()).values()].flatMap((fields) =>
        [...fields.values()].map(({ amount }) => amount),
      ),
    );
    assert.ok(
      Math.abs(shown - spent) <= 1e-9 * spent,
      `a device shows costs of ${shown}, and the actuals add up to ${spent}`,
    );
  }
}
