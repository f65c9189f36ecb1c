import { useMemo, useState } from 'react';
import { boundsAround, overlaps } from '../../../../domain/geometry/boundary';
import { groundClash, nameClashes, nameFromFile, type BoundaryPreview } from '../../../../domain/imports/boundaries';
import { useFarm } from '../../../hooks/useFarm';
import { useServices } from '../../../hooks/useServices';
import { middleOf } from '../../map/scene/shapes';
import { surroundings } from '../../map/useOwnPosition';
import { useNeighbours } from '../useNeighbours';

/** A file this far from the farm is likely another farm's, or has latitude and longitude swapped. */
const FAR_M = 150_000;

/** A previewed file's fields with the user's choices of columns, and which of them are ticked. */
export function useImportRows(preview: BoundaryPreview, fileName: string) {
  const { newId } = useServices();
  const { farm } = useFarm();
  // As they were before the import, so that its own fields do not count against it while they are saved.
  const [existing] = useState(useNeighbours());
  const [shapes] = useState(() =>
    preview.fields.map((field) => ({ ...field, id: newId(), clash: groundClash(field, existing) })),
  );
  const [nameColumn, setNameColumn] = useState(preview.nameColumn ?? '');
  const [cropColumn, setCropColumn] = useState(preview.cropColumn ?? '');
  const [ticked, setTicked] = useState(
    () => new Set(shapes.filter(({ clash }) => clash?.kind !== 'same').map(({ id }) => id)),
  );

  const rows = useMemo(() => {
    const nameClash = nameClashes(existing);
    return shapes.map((shape, index) => {
      const valueIn = (column: string) => shape.values[preview.columns.indexOf(column)];
      const name = valueIn(nameColumn) || nameFromFile(fileName, index, shapes.length);
      return { ...shape, name, crop: valueIn(cropColumn) || null, clash: shape.clash ?? nameClash(name) };
    });
  }, [shapes, existing, preview.columns, nameColumn, cropColumn, fileName]);

  const far = useMemo(() => {
    const extent = boundsAround(shapes);
    const known = [
      ...existing.map(({ boundary }) => middleOf(boundary)),
      ...(farm.location ? [farm.location.coordinates] : []),
    ];
    return !!extent && known.length > 0 && !known.some((place) => overlaps(extent, surroundings(place, FAR_M)));
  }, [shapes, existing, farm.location]);

  return { rows, existing, far, ticked, setTicked, nameColumn, setNameColumn, cropColumn, setCropColumn };
}

export type ImportRows = ReturnType<typeof useImportRows>;
