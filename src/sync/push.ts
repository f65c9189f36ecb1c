import { limits } from '../../domain/limits';
import type { Payload } from '../../domain/records';
import { referencesOf } from '../../domain/rules';
import { jsonArray } from '../../domain/sync/list-text';
import type { Change, PushReply, PushResult } from '../../domain/sync/protocol';
import { hasStatus } from '../http/client';
import type { OutboxEntry, OutboxItem } from '../store/outbox';
import { toProblem, type SyncParts } from './parts';

/** Small enough to get through a weak signal before the request times out. */
const BATCH_CHARS = 1_500_000;

/** However short its patches, the server has to hold a batch's whole records in memory. */
const BATCH_RECORD_CHARS = 6_000_000;

const needsAny = ({ entity, entityId, payload }: OutboxItem, recordIds: Set<string>) =>
  recordIds.size > 0 && referencesOf(entity, payload).some(([, id]) => id !== entityId && recordIds.has(id));

/** An edit goes as a patch where it can, since renaming a field should not mean sending its boundary. */
function toChange({
  id,
  farmId,
  entity,
  entityId,
  op,
  payload,
  changed,
  baseVersion,
  after,
  onRival,
}: OutboxItem): Change {
  const patch = payload && changed && Object.fromEntries(changed.map((key) => [key, payload[key as keyof Payload]]));
  return {
    id,
    farmId,
    entity,
    entityId,
    op: patch ? 'patch' : op,
    payload: patch ?? payload,
    baseVersion,
    after,
    onRival,
  };
}

/** The items that can go now. One waits only for an earlier change to its record, or for a record that it names. */
function nextBatch(entries: OutboxEntry[]) {
  const unsent = entries.filter((entry) => entry.progress === 'queued');
  const uncreated = new Set(unsent.filter(({ item }) => item.op === 'create').map(({ item }) => item.entityId));
  const held = new Set<string>();
  const items: OutboxItem[] = [];
  const json: string[] = [];
  let [chars, recordChars] = [0, 0];
  for (const { item, verdict, chars: itemChars } of unsent) {
    if (verdict || held.has(item.entityId) || needsAny(item, uncreated)) {
      held.add(item.entityId);
      continue;
    }
    const text = JSON.stringify(toChange(item));
    items.push(item);
    json.push(text);
    uncreated.delete(item.entityId);
    chars += text.length;
    recordChars += itemChars;
    if (items.length === limits.batchItems || chars > BATCH_CHARS || recordChars > BATCH_RECORD_CHARS) break;
  }
  return { items, json: jsonArray(json) };
}

async function takeResults({ workspace: { outbox } }: SyncParts, items: OutboxItem[], results: PushResult[]) {
  const failed = new Set<string>();
  const uncreated = new Set<string>();
  for (const [index, item] of items.entries()) {
    const result = results[index];
    if (result?.id !== item.id) throw new Error('The reply does not match the items sent');
    if (result.status === 'ok') {
      outbox.update(item.id, { progress: 'accepted', lastError: undefined });
      continue;
    }
    // What failed only because something before it did stays queued, and goes once that is settled.
    if (!failed.has(item.entityId) && !needsAny(item, uncreated)) await outbox.block(item.id, result);
    failed.add(item.entityId);
    if (item.op === 'create') uncreated.add(item.entityId);
  }
}

/** The epoch that these items were based on: an old one if any of their farms has yet to be pulled afresh. */
async function epochOf({ workspace }: SyncParts, items: OutboxItem[]) {
  for (const { farmId } of workspace.keptFarms) {
    if (!items.some((item) => item.farmId === farmId)) continue;
    const { mark } = (await workspace.loadCurrent(farmId)).replica;
    if (mark && mark.epoch !== workspace.profile.epoch) return mark.epoch;
  }
  return workspace.profile.epoch;
}

async function send(parts: SyncParts, items: OutboxItem[], data: string) {
  const { api, workspace } = parts;
  try {
    const headers = { 'Content-Type': 'application/json' };
    const reply = await api.request<PushReply>({
      url: '/sync/outbox',
      method: 'POST',
      headers,
      data,
      transformRequest: [],
    });
    await takeResults(parts, items, reply.results);
    return reply;
  } catch (error) {
    if (hasStatus(error, 409)) return 'restored';
    await workspace.outbox.noteFailure(
      items.map((item) => item.id),
      toProblem(error),
    );
    throw error;
  } finally {
    // Only a verdict changes what the screens show.
    workspace.showOutbox(
      items.filter((item) => workspace.outbox.entriesFor(item.entityId).some((entry) => entry.verdict)),
    );
  }
}

/** Sends the outbox in order, until nothing more can go or the server turns out to have been restored. */
export async function pushOutbox(parts: SyncParts, onPage: (farmId: string, page: string) => Promise<void>) {
  const { workspace } = parts;
  for (;;) {
    const { items, json } = nextBatch(workspace.outbox.entries);
    const [farmId, otherFarmId] = new Set(items.map((item) => item.farmId));
    if (!farmId) return 'sent';
    const epoch = await epochOf(parts, items);
    const since = otherFarmId ? undefined : workspace.view(farmId)?.replica.mark?.cursor;
    const reply = await send(parts, items, `{"items":${json},${JSON.stringify({ epoch, since }).slice(1)}`);
    if (reply === 'restored') return reply;
    if (reply.page) await onPage(farmId, reply.page);
  }
}
