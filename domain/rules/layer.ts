import { can } from '../permissions';
import type { RecordRules } from './types';

export const layerRules: RecordRules<'layer'> = {
  mayWrite: (actor) => can(actor.role, 'editLayers'),
  references: (layer) => [
    ['field', layer.fieldId],
    ['season', layer.seasonId],
  ],
  files: (layer) => [layer.fileKey, layer.imageKey],
};
