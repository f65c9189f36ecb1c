import { contains, extentOf, overlaps, pointInside } from '../geometry/boundary';
import type { Boundary } from '../records/parts';
import type { RefusalParams } from '../refusal';
import { fold } from '../search';

export interface ImportedField {
  name: string;
  boundary: Boundary;
  areaHa: number;
  /** The shape's value in each of the preview's `columns`. */
  values: string[];
  /** It crossed or overlapped itself, and has been redrawn as the ground that it covers. */
  mended: boolean;
}

export interface BoundaryPreview {
  fields: ImportedField[];
  skipped: { name: string; code: string; reason: string; params?: RefusalParams }[];
  columns: string[];
  /** The column that the names came from. Null if they were made from the file's name. */
  nameColumn: string | null;
  cropColumn: string | null;
}

type Shape = Pick<ImportedField, 'name' | 'boundary' | 'areaHa'>;

interface Clash {
  kind: 'same' | 'overlap' | 'name';
  /** The name of the field that is already there. */
  name: string;
}

const SAME_AREA_WITHIN = 0.1;

/** A name for a shape that has none: the file's, numbered if the file holds several. */
export function nameFromFile(fileName: string, index: number, count: number) {
  const stem = fileName
    .replace(/\.\w+$/, '')
    .slice(0, 100)
    .trim();
  return count === 1 && stem ? stem : `${stem} ${index + 1}`.trim();
}

/** The field, if any, that already covers the middle of a shape or whose own middle the shape covers. */
export function groundClash({ boundary, areaHa }: Omit<Shape, 'name'>, existing: readonly Shape[]): Clash | undefined {
  const extent = extentOf(boundary);
  const sharing = existing.filter(
    (field) =>
      overlaps(extent, extentOf(field.boundary)) &&
      (contains(field.boundary, pointInside(boundary)) || contains(boundary, pointInside(field.boundary))),
  );
  const same = sharing.find((field) => Math.abs(field.areaHa / areaHa - 1) <= SAME_AREA_WITHIN);
  if (same) return { kind: 'same', name: same.name };
  return sharing[0] && { kind: 'overlap', name: sharing[0].name };
}

/** A test for names that fields already have, whatever their letter case or accents. */
export function nameClashes(existing: readonly Pick<Shape, 'name'>[]): (name: string) => Clash | undefined {
  const taken = new Set(existing.map((field) => fold(field.name)));
  return (name) => (taken.has(fold(name)) ? { kind: 'name', name } : undefined);
}
