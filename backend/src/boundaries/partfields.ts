import { boundaryOf } from '../../../domain/geometry/boundary';
import type { PolygonFeature } from '../geo-files/shapefile';
import { childrenOf, partsOfPolygon, type TaskData } from '../geo-files/task-data';

const PARTFIELD_BOUNDARY = '1';

export function readPartfields({ root }: TaskData): PolygonFeature[] {
  const crops = new Map(childrenOf(root, 'CTP').map(({ attributes }) => [attributes.A, attributes.B]));
  return childrenOf(root, 'PFD').map((partfield) => {
    const { B: code, C: name, G: cropId } = partfield.attributes;
    const parts = childrenOf(partfield, 'PLN')
      .filter((polygon) => polygon.attributes.A === PARTFIELD_BOUNDARY)
      .flatMap(partsOfPolygon);
    return { boundary: parts.length ? boundaryOf(parts) : null, properties: { name, code, crop: crops.get(cropId) } };
  });
}
