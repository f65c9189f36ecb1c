import type Type from 'typebox';
import { ControllerFileSchema } from './controller-file';
import { DocumentSchema } from './document';
import { AssetSchema, MemberSchema, OperatorSchema, SeasonSchema } from './farm-setup';
import { FieldSchema } from './field';
import { FieldFinanceSchema } from './finance';
import { JobSchema } from './job';
import { LayerSchema } from './layer';
import { MessageSchema } from './message';
import type { RecordMeta } from './parts';
import { PinSchema } from './pin';
import { ProductSchema } from './product';
import { TemplateSchema } from './template';

/** Every kind of record that syncs. */
export const schemas = {
  member: MemberSchema,
  season: SeasonSchema,
  operator: OperatorSchema,
  asset: AssetSchema,
  field: FieldSchema,
  layer: LayerSchema,
  product: ProductSchema,
  template: TemplateSchema,
  job: JobSchema,
  controllerFile: ControllerFileSchema,
  pin: PinSchema,
  message: MessageSchema,
  document: DocumentSchema,
  fieldFinance: FieldFinanceSchema,
};

export type Entity = keyof typeof schemas;
export const entities = Object.keys(schemas) as Entity[];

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
