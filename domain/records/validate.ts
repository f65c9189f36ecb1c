import type Type from 'typebox';
import { Compile, type Validator } from 'typebox/compile';
import { Check, Errors } from 'typebox/value';
import { entities, type Entity, type Payload } from '.';
import { Refusal } from '../refusal';
import { schemas } from './schemas';

type Loose = Record<string, unknown>;

/** Compiling a schema takes as long as this many plain checks, so someone saving a few records never waits for it. */
const CHECKS_BEFORE_COMPILING = 40;

const uses = new Map<Type.TSchema, { checks: number; compiled?: Validator }>();

function passes(schema: Type.TSchema, value: unknown): boolean {
  const use = uses.get(schema) ?? { checks: 0 };
  uses.set(schema, use);
  if (++use.checks > CHECKS_BEFORE_COMPILING) use.compiled ??= Compile(schema);
  return use.compiled ? use.compiled.Check(value) : Check(schema, value);
}

/** Copied, then filled in. An object that gains this many properties one by one becomes a slow dictionary. */
const blanks = new Map(
  entities.map((entity) => [entity, Object.fromEntries(Object.keys(schemas[entity].properties).map((key) => [key]))]),
);

function namedProperties(entity: Entity, content: unknown): Loose {
  const named: Loose = { ...blanks.get(entity) };
  for (const key in named) named[key] = (content as Loose | null | undefined)?.[key];
  return named;
}

interface Outline {
  default?: unknown;
  properties?: Record<string, object>;
  items?: object;
  anyOf?: object[];
}

/**
 * A copy with defaults filled in and unknown properties dropped. TypeBox's own Default and Clean take
 * 3 ms on a job. Our unions are null or a value, or objects with the same properties, so the last member guides.
 */
function conform({ default: fallback, properties, items, anyOf }: Outline, value: unknown): unknown {
  if (value === undefined) return Array.isArray(fallback) ? [...fallback] : fallback;
  if (typeof value !== 'object' || value === null) return value;
  if (anyOf) return conform(anyOf.at(-1) ?? {}, value);
  if (Array.isArray(value)) return items ? value.map((item) => conform(items, item)) : value;
  if (!properties) return value;
  const entries = Object.entries(properties).map(([key, inner]) => [key, conform(inner, (value as Loose)[key])]);
  return Object.fromEntries(entries.filter(([, inner]) => inner !== undefined));
}

const invalid = (property: string, complaint: string | undefined) =>
  new Refusal('invalid_record', `The record is not valid: ${property} ${complaint}.`, { property });

/** Fills in defaults, drops what the schema does not name, and refuses what is still wrong. */
export function readPayload<E extends Entity>(entity: E, content: unknown): Payload<E> {
  const given = namedProperties(entity, content);
  const schema: Type.TSchema = schemas[entity];
  if (passes(schema, given)) return given as Payload<E>;

  const payload = conform(schema, given);
  if (passes(schema, payload)) return payload as Payload<E>;

  // A blank-or-value property reports "must be null" first; the deepest complaint is the real one.
  const [error] = Errors(schema, payload)
    .filter(({ message }) => message !== 'must be null')
    .sort((a, b) => b.instancePath.length - a.instancePath.length);
  throw invalid(error?.instancePath.slice(1) || entity, error?.message);
}

/** A record's payload with some properties changed. The others have passed their schema already. */
export function readEdit<E extends Entity>(entity: E, record: Payload<E>, changes: unknown): Payload<E> {
  if (!changes || typeof changes !== 'object' || Array.isArray(changes)) throw invalid(entity, 'must be object');
  const properties: Type.TProperties = schemas[entity].properties;
  const edited = namedProperties(entity, record);
  let valid = !Object.values(edited).includes(undefined);
  for (const [key, value] of Object.entries(changes)) {
    const schema = Object.hasOwn(properties, key) && properties[key];
    if (!schema || value === edited[key]) continue;
    edited[key] = value;
    valid &&= passes(schema, value);
  }
  return valid ? (edited as Payload<E>) : readPayload(entity, edited);
}
