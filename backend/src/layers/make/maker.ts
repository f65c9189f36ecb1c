import type { MadeLayer } from '../../../../domain/layers/import';
import type { Field } from '../../../../domain/records';

export type FieldFacts = Pick<Field, 'id' | 'name' | 'boundary' | 'crop' | 'seasonId' | 'otherCrops'>;

export interface UnstoredLayer extends Omit<MadeLayer, 'layer'> {
  facts: Omit<MadeLayer['layer'], 'kind' | 'fieldId' | 'fileKey' | 'imageKey'>;
  file: Uint8Array;
  image: Uint8Array | null;
}

/** Makes one field's layer from the rows that lie in it. Undefined if none of them has a value. */
export type LayerMaker = (field: FieldFacts, rows: Uint32Array) => UnstoredLayer | undefined;
