import type Type from 'typebox';
import type { RecordMeta } from './parts';
import type { schemas } from './schemas';

/** Every kind of record that syncs. It is listed apart from the schemas, which the app need not build to open. */
export const entities = [
  'member',
  'season',
  'operator',
  'asset',
  'field',
  'layer',
  'product',
  'template',
  'job',
  'controllerFile',
  'pin',
  'message',
  'document',
  'fieldFinance',
] as const;
export type Entity = (typeof entities)[number];

type Payloads = { [E in Entity]: Type.Static<(typeof schemas)[E]> };
export type Payload<E extends Entity = Entity> = Payloads[E];
export type RecordOf<E extends Entity = Entity> = Payloads[E] & RecordMeta;

export type Member = RecordOf<'member'>;
export type Season = RecordOf<'season'>;
export type Asset = RecordOf<'asset'>;
export type Field = RecordOf<'field'>;
export type Layer = RecordOf<'layer'>;
export type Product = RecordOf<'product'>;
export type Template = RecordOf<'template'>;
export type Job = RecordOf<'job'>;
export type ControllerFile = RecordOf<'controllerFile'>;
export type Pin = RecordOf<'pin'>;
export type Message = RecordOf<'message'>;
export type FarmDocument = RecordOf<'document'>;
export type FieldFinance = RecordOf<'fieldFinance'>;
