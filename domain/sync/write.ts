import { limits } from '../limits';
import type { Entity, Payload, RecordOf } from '../records';
import type { RecordMeta } from '../records/parts';
import { forbidden, Refusal } from '../refusal';
import { rulesFor } from '../rules';
import { catalogueOf } from '../rules/catalogue';
import type { WriteContext } from '../rules/types';

// The steps of a write that a device takes before saving and the server takes again.

export function checkAllowed<E extends Entity>(
  entity: E,
  next: Payload<E> | undefined,
  { actor, stored, farm }: WriteContext<E>,
) {
  if (!rulesFor(entity).mayWrite(actor, next, stored, farm)) throw forbidden();
}

export const settle = <E extends Entity>(entity: E, payload: Payload<E>, context: WriteContext<E>): Payload<E> =>
  rulesFor(entity).settle?.(payload, context) ?? payload;

/** The text that a write is stored as. Refuses what a phone could not read back. */
export function storedJson(value: object): string {
  const json = JSON.stringify(value);
  if (json.length > limits.recordChars) throw new Refusal('record_too_large', 'This record is too large to save.');
  return json;
}

type Authorship<E extends Entity> = Pick<WriteContext<E>, 'id' | 'actor' | 'now' | 'stored'> & {
  farm: { id: string; orgId?: string };
};

export function toRecord<E extends Entity>(
  entity: E,
  payload: Payload<E>,
  version: number,
  { id, actor, farm, now, stored }: Authorship<E>,
): RecordOf<E> {
  const home = rulesFor(entity).catalogue
    ? { farmId: null, orgId: stored?.orgId ?? catalogueOf(actor, farm) }
    : { farmId: farm.id };
  // Both objects start with a property: V8 is ten times slower to add new ones after a leading spread.
  const meta: Omit<RecordMeta, 'id'> = {
    authorId: stored?.authorId ?? actor.userId,
    authorName: stored?.authorName ?? actor.name,
    editorId: actor.userId,
    version,
    createdAt: stored?.createdAt ?? now,
    updatedAt: now,
    ...home,
  };
  return { id, ...payload, ...meta } as RecordOf<E>;
}
