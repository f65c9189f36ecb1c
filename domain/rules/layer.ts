import { can } from '../permissions';
import { seasonTag } from '../seasons';
import type { RecordRules } from './types';

export const layerRules: RecordRules<'layer'> = {
  mayWrite: (actor) => can(actor.role, 'editLayers'),
  references: (layer) => [
    ['field', layer.fieldId],
    ['season', layer.seasonId],
  ],
  tags: (layer) => (layer.seasonId ? [seasonTag(layer.seasonId)] : []),
  files: (layer) => [layer.fileKey, layer.imageKey],
};
