import type Type from 'typebox';
import type { Entity } from '.';
import { ControllerFileSchema } from './controller-file';
import { DocumentSchema } from './document';
import { AssetSchema, MemberSchema, OperatorSchema, SeasonSchema } from './farm-setup';
import { FieldSchema } from './field';
import { FieldFinanceSchema } from './finance';
import { JobSchema } from './job';
import { LayerSchema } from './layer';
import { MessageSchema } from './message';
import { PinSchema } from './pin';
import { ProductSchema } from './product';
import { TemplateSchema } from './template';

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
} satisfies Record<Entity, Type.TSchema>;
