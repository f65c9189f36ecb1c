import { Compile, type Validator } from 'typebox/compile';
import { schemas, type Entity, type Payload } from '.';
import { Refusal } from '../refusal';

const validators = new Map<Entity, Validator>();

/** Fills in defaults, drops what the schema does not name, and refuses what is still wrong. */
export function readPayload<E extends Entity>(entity: E, content: unknown): Payload<E> {
  const given: Record<string, unknown> = {};
  for (const key in schemas[entity].properties)
    given[key] = (content as Record<string, unknown> | null | undefined)?.[key];

  const validator: Validator = validators.get(entity) ?? Compile(schemas[entity]);
  validators.set(entity, validator);
  if (validator.Check(given)) return given as Payload<E>;

  const payload = validator.Clean(validator.Default(JSON.parse(JSON.stringify(given))));
  if (validator.Check(payload)) return payload as Payload<E>;

  // A blank-or-value property reports "must be null" first; the deepest complaint is the real one.
  const [error] = validator
    .Errors(payload)
    .filter(({ message }) => message !== 'must be null')
    .sort((a, b) => b.instancePath.length - a.instancePath.length);
  const property = error?.instancePath.slice(1) || entity;
  throw new Refusal('invalid_record', `The record is not valid: ${property} ${error?.message}.`, { property });
}
