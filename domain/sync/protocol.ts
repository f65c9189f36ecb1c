import Type from 'typebox';
import { limits } from '../limits';
import type { Entity, RecordOf } from '../records';
import { Id } from '../records/parts';
import type { Problem } from '../refusal';

export const Change = Type.Object({
  id: Id,
  farmId: Id,
  entity: Type.String({ maxLength: 50 }),
  entityId: Id,
  op: Type.Enum(['create', 'update', 'patch', 'delete'], {
    description: 'A patch is an update whose payload holds only the properties that change.',
  }),
  payload: Type.Optional(Type.Unknown()),
  baseVersion: Type.Integer({ minimum: 0, maximum: 2 ** 30 }),
  after: Type.Optional(
    Type.String({ ...Id, description: 'An earlier item that this one builds on. If that fails, this is not applied.' }),
  ),
  onRival: Type.Optional(
    Type.Enum(['replace', 'both'], { description: 'The answer to a conflict with a rival work order or actual.' }),
  ),
});
export type Change = Type.Static<typeof Change>;

export const PushRequest = Type.Object({
  items: Type.Array(Change, { maxItems: limits.batchItems }),
  epoch: Type.Optional(
    Type.String({ description: 'The epoch last pulled. After a restore, the push is answered with 409.' }),
  ),
  since: Type.Optional(
    Type.String({
      description:
        "The cursor of the items' farm. If nothing else has changed there, the reply may hold the next `page`, laid out as `columns`.",
    }),
  ),
});

export interface Conflict {
  status: 'conflict';
  /** `edited` and `deleted`: the same record changed meanwhile. `rival`: another record took its place. */
  cause: 'edited' | 'deleted' | 'rival';
  record: RecordOf;
}

export interface Rejection {
  status: 'rejected';
  error: Problem;
}

export type PushResult = { id: string } & ({ status: 'ok'; version: number } | Conflict | Rejection);

export interface PushReply {
  results: PushResult[];
  page?: string;
}

export interface RecordBatch {
  records: { [E in Entity]?: RecordOf<E>[] };
  deleted: { [E in Entity]?: string[] };
}

export interface ChangesPage extends RecordBatch {
  cursor: string;
  hasMore: boolean;
  /** Whose eyes the page is for. Pages with different viewpoints do not add up. */
  viewpoint: string;
  epoch: string;
}
