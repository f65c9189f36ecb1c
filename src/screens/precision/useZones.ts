import { useMemo } from 'react';
import { zonesFrom, type Zone } from '../../../domain/prescriptions/zoning';
import type { Field, Layer } from '../../../domain/records';
import { useLayerData } from '../layers/useLayerData';

/** A field's zones from a layer or, with no layer, the whole field as one. `zones` is undefined until the layer opens. */
export function useZones(field: Field, layer: Layer | undefined, measureName: string | null, count: number) {
  const { data, error, retry } = useLayerData(layer);
  const samples = data?.kind === 'sampling' ? data.samples : undefined;
  const measure =
    samples?.measures.find(({ name }) => name === (measureName ?? layer?.measure)) ?? samples?.measures[0];
  const { boundary, areaHa } = field;
  const isFlat = !layer;

  const zones = useMemo((): Zone[] | undefined => {
    if (isFlat) return [{ boundary, areaHa, mean: null }];
    if (!data) return undefined;
    const source = data.kind === 'yield' ? data : { positions: data.samples.positions, values: measure?.values ?? [] };
    return zonesFrom(source, boundary, count);
  }, [isFlat, data, measure, boundary, areaHa, count]);

  return { zones, measure, measures: samples?.measures ?? [], error, retry };
}
