import equal from 'fast-deep-equal';
import type { Entity, Payload, RecordOf } from '../../domain/records';
import { readEdit, readPayload } from '../../domain/records/validate';
import { rulesFor } from '../../domain/rules';
import type { WriteContext } from '../../domain/rules/types';
import { checkAllowed, settle, storedJson, toRecord } from '../../domain/sync/write';
import { takingTurns } from '../sync/one-at-a-time';
import type { FarmView } from './farm-view';
import type { OutboxEntry, OutboxItem } from './outbox';
import type { Workspace } from './workspace';

/**
 * A new record, or with `id` the properties to change in one. A form passes the `version` that it
 * opened, so an edit that arrived meanwhile becomes a conflict and is not silently overwritten.
 */
export type Draft<E extends Entity> = Partial<Payload<E>> & { id?: string; version?: number };

type Target = Pick<OutboxItem, 'farmId' | 'entity' | 'entityId'>;

type Basis = Pick<OutboxItem, 'baseVersion' | 'changed' | 'after' | 'replaces' | 'onRival'>;

/** Every way that a user changes records. Calls take effect in order and never wait on the network. */
export class Editor {
  private readonly inTurn = takingTurns();

  constructor(
    private readonly workspace: Workspace,
    private readonly newId: () => string,
    private readonly onQueued: () => void,
  ) {}

  /** Resolves once the change is durable. Throws a Refusal for whatever the server would refuse. */
  save<E extends Entity>(
    farmId: string,
    entity: E,
    draft: Draft<E>,
    onRival?: OutboxItem['onRival'],
  ): Promise<RecordOf<E>> {
    return this.inTurn(async () => {
      const { id: entityId = this.newId(), version, ...changes } = draft;
      const view = await this.workspace.load(farmId);
      const shown = view.table(entity).get(entityId);
      const context = this.contextFor(view, entity, entityId);
      const given = shown ? readEdit(entity, shown, changes) : readPayload(entity, changes);
      checkAllowed(entity, given, context);
      const payload = settle(entity, given, context);
      const seen = { baseVersion: version ?? shown?.version ?? 0, changed: shown && differences(payload, shown) };
      const baseVersion = await this.append({ farmId, entity, entityId }, payload, seen, onRival);
      return toRecord(entity, payload, baseVersion + 1, context);
    });
  }

  /** Many saves, with one redraw and one sync. It stops at the first that fails, and those before it stand. */
  saveAll<E extends Entity>(farmId: string, entity: E, drafts: Draft<E>[]): Promise<void> {
    return this.workspace
      .batch(async () => {
        for (const draft of drafts) await this.save(farmId, entity, draft);
      })
      .finally(this.onQueued);
  }

  remove(farmId: string, entity: Entity, entityId: string): Promise<void> {
    return this.inTurn(async () => {
      const context = this.contextFor(await this.workspace.load(farmId), entity, entityId);
      if (!context.stored) return this.drop(this.blockedFrom(entityId));
      checkAllowed(entity, undefined, context);
      rulesFor(entity).checkDelete?.(context.stored, context);
      await this.append({ farmId, entity, entityId }, undefined, { baseVersion: context.stored.version });
    });
  }

  /** Sends a blocked record again as it now stands: "keep mine", "both were applied" or a retry. */
  resend(recordId: string, onRival: OutboxItem['onRival'] = 'replace'): Promise<void> {
    return this.inTurn(async () => {
      const blocked = this.blockedFrom(recordId);
      const [head, latest] = [blocked[0], blocked.at(-1)];
      if (!head || !latest) return;
      const { verdict, item } = head;
      const onServer = (await this.workspace.load(item.farmId)).replica.map(item.entity).byId.has(recordId);
      const rival = verdict?.status === 'conflict' && verdict.cause === 'rival';
      const baseVersion =
        verdict?.status === 'conflict' && !rival ? verdict.record.version : onServer ? versionBefore(head) : 0;
      if (!baseVersion && !latest.item.payload) return this.drop(blocked);
      await this.write(item, latest.item.payload, {
        baseVersion,
        replaces: idsOf(blocked),
        onRival: rival ? onRival : undefined,
      });
    });
  }

  /** Gives up a record's blocked changes, which brings the server's version back. */
  discard(recordId: string): Promise<void> {
    return this.inTurn(() => this.drop(this.blockedFrom(recordId)));
  }

  /** A record's entries from the first that waits for the user. The rest build on that one. */
  private blockedFrom(recordId: string): OutboxEntry[] {
    const entries = this.workspace.outbox.entriesFor(recordId);
    const first = entries.findIndex((entry) => entry.verdict);
    return first < 0 ? [] : entries.slice(first);
  }

  /** A mend is judged against the server's record, since the rejected change never happened. */
  private contextFor<E extends Entity>(view: FarmView, entity: E, id: string): WriteContext<E> {
    const context = view.contextFor(entity, id, new Date().toISOString());
    const table = view.table(entity);
    return table.syncState(id) === 'failed' ? { ...context, stored: table.server.byId.get(id) } : context;
  }

  private async append(target: Target, payload: Payload | undefined, seen: Basis, onRival?: OutboxItem['onRival']) {
    const blocked = this.blockedFrom(target.entityId);
    const previous = this.workspace.outbox.entriesFor(target.entityId).at(-1);
    let basis = seen;
    if (blocked[0]?.verdict?.status === 'rejected')
      basis = { baseVersion: versionBefore(blocked[0]), replaces: idsOf(blocked) };
    else if (previous && previous.progress !== 'landed')
      basis = { baseVersion: previous.item.baseVersion + 1, after: previous.item.id };
    await this.write(target, payload, { onRival, ...basis });
    return basis.baseVersion;
  }

  private async write({ farmId, entity, entityId }: Target, payload: Payload | undefined, basis: Basis) {
    const op = !payload ? 'delete' : basis.baseVersion ? 'update' : 'create';
    const item: OutboxItem = {
      id: this.newId(),
      farmId,
      entity,
      entityId,
      op,
      payload,
      savedAt: new Date().toISOString(),
      ...basis,
    };
    await this.workspace.enqueue(item, storedJson(item));
    if (!this.workspace.inBatch) this.onQueued();
  }

  private async drop(entries: OutboxEntry[]) {
    try {
      // Last first: an interrupted discard must not leave later edits free to be sent.
      for (const { item } of [...entries].reverse()) await this.workspace.outbox.remove([item.id]);
    } finally {
      this.workspace.showOutbox(entries.map((entry) => entry.item));
    }
    this.onQueued();
  }
}

const differences = <T extends object>(next: T, before: T) =>
  (Object.keys(next) as (keyof T & string)[]).filter((key) => !equal(next[key], before[key]));

const idsOf = (entries: OutboxEntry[]) => entries.map(({ item }) => item.id);

/** The server's version under a blocked entry. One that is blocked only by its file has been applied. */
const versionBefore = ({ item, verdict }: OutboxEntry) => item.baseVersion + (verdict && 'fileKey' in verdict ? 1 : 0);
