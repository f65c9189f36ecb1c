import equal from 'fast-deep-equal';
import { inChunks } from '../../domain/lists';
import type { Entity, Payload, RecordOf } from '../../domain/records';
import { readEdit, readPayload } from '../../domain/records/validate';
import { rulesFor } from '../../domain/rules';
import type { WriteContext } from '../../domain/rules/types';
import { checkAllowed, settle, storedJson, toRecord } from '../../domain/sync/write';
import { takingTurns } from '../sync/one-at-a-time';
import type { FarmView } from './farm-view';
import type { OutboxEntry, OutboxItem, Save } from './outbox';
import type { Workspace } from './workspace';

/**
 * A new record, or with `id` the properties to change in one. A form passes the `version` that it
 * opened, so an edit that arrived meanwhile becomes a conflict and is not silently overwritten.
 */
export type Draft<E extends Entity> = Partial<Payload<E>> & { id?: string; version?: number };

type Target = Pick<OutboxItem, 'farmId' | 'entity' | 'entityId'>;

type Basis = Pick<OutboxItem, 'baseVersion' | 'changed' | 'after' | 'replaces'>;

const SAVES_PER_WRITE = 50;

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
      const { save, record } = this.prepare(await this.workspace.load(farmId), entity, draft, onRival);
      await this.commit(save);
      return record;
    });
  }

  /**
   * Saves different records that do not depend on each other, with few writes, one redraw and one sync. It stops at
   * the first that is refused, and those before it stand.
   */
  saveAll<E extends Entity>(farmId: string, entity: E, drafts: Draft<E>[]): Promise<void> {
    const saveSome = async (some: Draft<E>[]) => {
      const view = await this.workspace.load(farmId);
      const saves: Save[] = [];
      try {
        for (const draft of some) saves.push(this.prepare(view, entity, draft).save);
      } finally {
        await this.workspace.enqueue(saves);
      }
    };
    return this.workspace
      .batch(async () => {
        for (const some of inChunks(drafts, SAVES_PER_WRITE)) await this.inTurn(() => saveSome(some));
      })
      .finally(this.onQueued);
  }

  remove(farmId: string, entity: Entity, entityId: string): Promise<void> {
    return this.inTurn(async () => {
      const context = this.contextFor(await this.workspace.load(farmId), entity, entityId);
      if (!context.stored) return this.drop(this.blockedFrom(entityId));
      checkAllowed(entity, undefined, context);
      rulesFor(entity).checkDelete?.(context.stored, context);
      const basis = this.basisFor(entityId, { baseVersion: context.stored.version });
      await this.commit(this.toSave({ farmId, entity, entityId }, undefined, basis));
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
      const basis = { baseVersion, replaces: idsOf(blocked) };
      await this.commit(this.toSave(item, latest.item.payload, basis, rival ? onRival : undefined));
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

  private prepare<E extends Entity>(view: FarmView, entity: E, draft: Draft<E>, onRival?: OutboxItem['onRival']) {
    const { id: entityId = this.newId(), version } = draft;
    const shown = view.table(entity).get(entityId);
    const context = this.contextFor(view, entity, entityId);
    const given = shown ? readEdit(entity, shown, draft) : readPayload(entity, draft);
    checkAllowed(entity, given, context);
    const payload = settle(entity, given, context);
    const seen = { baseVersion: version ?? shown?.version ?? 0, changed: shown && differences(payload, shown) };
    const basis = this.basisFor(entityId, seen);
    return {
      save: this.toSave({ farmId: view.farmId, entity, entityId }, payload, basis, onRival),
      record: toRecord(entity, payload, basis.baseVersion + 1, context),
    };
  }

  /** What a change builds on: the record's last change in the outbox, or else the server's version that was seen. */
  private basisFor(recordId: string, seen: Basis): Basis {
    const blocked = this.blockedFrom(recordId);
    if (blocked[0]?.verdict?.status === 'rejected')
      return { baseVersion: versionBefore(blocked[0]), replaces: idsOf(blocked) };
    const previous = this.workspace.outbox.entriesFor(recordId).at(-1);
    if (!previous || previous.progress === 'landed') return seen;
    return { baseVersion: previous.item.baseVersion + 1, after: previous.item.id };
  }

  private toSave(
    { farmId, entity, entityId }: Target,
    payload: Payload | undefined,
    basis: Basis,
    onRival?: OutboxItem['onRival'],
  ): Save {
    const op = !payload ? 'delete' : basis.baseVersion ? 'update' : 'create';
    const savedAt = new Date().toISOString();
    const item: OutboxItem = { id: this.newId(), farmId, entity, entityId, op, payload, savedAt, onRival, ...basis };
    return { item, text: storedJson(item) };
  }

  private async commit(save: Save) {
    await this.workspace.enqueue([save]);
    this.onQueued();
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
