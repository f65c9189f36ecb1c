import type { Boundary } from '../records/parts';

export interface BoundaryPreview {
  fields: { name: string; boundary: Boundary; areaHa: number }[];
  skipped: { name: string; code: string; reason: string }[];
}
