import { Compile, type Validator } from 'typebox/compile';
import { schemas, type Entity, type Payload } from '.';
import { Refusal } from '../refusal';

const validators = new Map<Entity, Validator>();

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
  const entries = Object.entries(properties).map(([key, inner]) => [
    key,
    conform(inner, (value as Record<string, unknown>)[key]),
  ]);
  return Object.fromEntries(entries.filter(([, inner]) => inner !== undefined));
}

/** Fills in defaults, drops what the schema does not name, and refuses what is still wrong. */
export function readPayload<E extends Entity>(entity: E, content: unknown): Payload<E> {
  const given: Record<string, unknown> = {};
  for (const key in schemas[entity].properties)
    given[key] = (content as Record<string, unknown> | null | undefined)?.[key];

  const validator: Validator = validators.get(entity) ?? Compile(schemas[entity]);
  validators.set(entity, validator);
  if (validator.Check(given)) return given as Payload<E>;

  const payload = conform(schemas[entity], given);
  if (validator.Check(payload)) return payload as Payload<E>;

  // A blank-or-value property reports "must be null" first; the deepest complaint is the real one.
  const [error] = validator
    .Errors(payload)
    .filter(({ message }) => message !== 'must be null')
    .sort((a, b) => b.instancePath.length - a.instancePath.length);
  const property = error?.instancePath.slice(1) || entity;
  throw new Refusal('invalid_record', `The record is not valid: ${property} ${error?.message}.`, { property });
}
