import Type from 'typebox';
import type { Bounds } from '../geometry/boundary';
import type { Payload } from '../records';
import { layerKinds, type LayerKind } from '../records/layer';
import { Id, Name, shape, ShortText } from '../records/parts';
import type { Problem } from '../refusal';
import { yieldUnits, type YieldUnit } from './yield-units';

export const layerLimits = {
  points: 1_000_000,
  /** Points times columns. Each takes eight bytes while a file is read. */
  values: 25_000_000,
  columns: 500,
  samples: 5000,
} as const;

/** A column of numbers, before any cleaning. `count` leaves out blanks. */
export interface ColumnSummary {
  name: string;
  count: number;
  min: number;
  mean: number;
  max: number;
  /** The unit as the heading writes it, or ''. */
  unit: string;
  /** How to read the column if it is yield. A unit that the heading does not state is a guess. */
  asYield: { unit: YieldUnit | null; stated: boolean; wet: boolean };
}

export interface LayerPreview {
  importId: string;
  pointCount: number;
  /** Rows left out for having no position. */
  unplacedCount: number;
  bbox: Bounds;
  columns: ColumnSummary[];
  hasMoisture: boolean;
  suggested: { kind: LayerKind; column: string | null; crop: string | null; capturedOn: string | null };
  fields: { fieldId: string; pointCount: number }[];
  outsideCount: number;
  /** Why this farm can make no layer of the file, though it reads well. */
  problem: Problem | null;
}

/** What the user confirms about a previewed file. */
export const LayerChoice = shape({
  kind: Type.Enum(layerKinds),
  column: Name,
  unit: Type.Optional(Type.String({ maxLength: 40, description: `For yield, one of ${yieldUnits.join(', ')}.` })),
  wet: Type.Optional(Type.Boolean({ description: "Shrinks the yield to the crop's standard moisture." })),
  crop: Type.Optional(ShortText),
  seasonId: Type.Optional(Id),
  fieldIds: Type.Optional(Type.Array(Id, { minItems: 1, maxItems: 5000 })),
});
export type LayerChoice = Type.Static<typeof LayerChoice>;

/** A layer whose files are stored. With a name and a date, `layer` is a payload for the outbox. */
export interface MadeLayer {
  layer: Omit<Payload<'layer'>, 'name' | 'capturedOn' | 'seasonId'>;
  removed: { zeros: number; spikes: number };
  /** The moisture that wet yield was shrunk to, in percent. */
  driedTo: number | null;
}
