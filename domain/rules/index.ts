import type { Actor } from '../permissions';
import type { Entity, Payload, RecordOf } from '../records';
import { productRules, templateRules } from './catalogue';
import { controllerFileRules } from './controller-file';
import { documentRules } from './document';
import { assetRules, memberRules, operatorRules, seasonRules } from './farm-setup';
import { fieldRules } from './field';
import { financeRules } from './finance';
import { jobRules } from './job';
import { layerRules } from './layer';
import { messageRules } from './message';
import { pinRules } from './pin';
import type { RecordRules } from './types';

const rules: { [E in Entity]: RecordRules<E> } = {
  member: memberRules,
  season: seasonRules,
  operator: operatorRules,
  asset: assetRules,
  field: fieldRules,
  layer: layerRules,
  product: productRules,
  template: templateRules,
  job: jobRules,
  controllerFile: controllerFileRules,
  pin: pinRules,
  message: messageRules,
  document: documentRules,
  fieldFinance: financeRules,
};

export const rulesFor = <E extends Entity>(entity: E): RecordRules<E> => rules[entity];

export const isEntity = (name: string): name is Entity => Object.hasOwn(rules, name);

export const referencesOf = <E extends Entity>(entity: E, payload: Payload<E> | undefined) =>
  ((payload && rulesFor(entity).references?.(payload)) ?? []).filter(
    (reference): reference is [Entity, string] => reference[1] !== null,
  );

export const fileKeysOf = <E extends Entity>(entity: E, payload: Payload<E> | undefined) =>
  ((payload && rulesFor(entity).files?.(payload)) ?? []).filter((key) => key !== null);

export const tagsOf = <E extends Entity>(entity: E, record: RecordOf<E> | undefined) =>
  (record && rulesFor(entity).tags?.(record)) ?? [];

export const seesWhole = (entity: Entity, viewer: Actor) => !rules[entity].reveal || !!rules[entity].seesAll?.(viewer);

/** A record as one viewer may see it, or null. Everything that leaves the server passes through here. */
export const revealTo = <E extends Entity>(viewer: Actor, entity: E, record: RecordOf<E>) =>
  seesWhole(entity, viewer) ? record : (rulesFor(entity).reveal?.(record, viewer) ?? null);
