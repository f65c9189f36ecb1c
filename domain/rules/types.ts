import type { Farm } from '../account';
import type { Actor } from '../permissions';
import type { Entity, Payload, RecordOf } from '../records';
import type { Change } from '../sync/protocol';

export type Reference = readonly [Entity, string | null];

/** The records that a rule can consult: the database on the backend, the local store on a device. */
export interface Lookup {
  /** A record that the payload references. On the backend, deleted ones are found too. */
  find<E extends Entity>(entity: E, id: string): RecordOf<E> | undefined;
  /** The existing records that carry a tag which the rule named in `needs`. */
  tagged<E extends Entity>(entity: E, tag: string): RecordOf<E>[];
}

export interface WriteContext<E extends Entity> extends Lookup {
  id: string;
  actor: Actor;
  farm: Farm;
  now: string;
  stored: RecordOf<E> | undefined;
  /** On the server, the payloads of this kind in the same push. */
  pushedWith?(): Payload<E>[];
}

/** A change to another record of the same kind that follows from a write. */
export interface Consequence<E extends Entity> {
  record: RecordOf<E>;
  /** Derived changes keep the version, so they never conflict with anyone's edit. */
  derived: boolean;
}

/** Everything that sync needs to know about one kind of record. */
export interface RecordRules<E extends Entity> {
  /** The record belongs to an organisation, and is copied to each farm that sees its catalogue. */
  catalogue?: true;
  /** `next` is undefined for a delete; `stored` is undefined for a create. */
  mayWrite(actor: Actor, next: Payload<E> | undefined, stored: RecordOf<E> | undefined, farm: Farm): boolean;
  /** What a viewer is sent: the record, a redacted copy, or null for nothing. */
  reveal?(record: RecordOf<E>, viewer: Actor): RecordOf<E> | null;
  /** Viewers for whom `reveal` changes nothing, which spares a pull from parsing their records. */
  seesAll?(viewer: Actor): boolean;
  /** Other records that this one names. Each must exist, or have existed, on the same farm. */
  references?(payload: Payload<E>): Reference[];
  files?(payload: Payload<E>): (string | null)[];
  /** Index keys under which other writes can find this record. */
  tags?(record: RecordOf<E>): string[];
  /** The tags to load before judging a write. `payload` is undefined for a delete. */
  needs?(id: string, payload: Payload<E> | undefined, lookup: Lookup): string[];
  /** Checks a payload and fills in what is derived. Throws a Refusal. */
  settle?(payload: Payload<E>, context: WriteContext<E>): Payload<E>;
  /** Throws a Refusal if the record must stay. */
  checkDelete?(stored: RecordOf<E>, context: WriteContext<E>): void;
  /** A delete of a draft wins over any edit of it. */
  isDraft?(payload: Payload<E>): boolean;
  /** A record that holds the place this one claims, unless `onRival` settles the matter. */
  rival?(payload: Payload<E>, context: WriteContext<E>, onRival: Change['onRival']): RecordOf<E> | undefined;
  consequences?(record: RecordOf<E>, context: WriteContext<E>, onRival: Change['onRival']): Consequence<E>[];
}
