import { useMemo } from 'react';
import type { Layer } from '../../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { useEconomicsFormat } from '../economics/useEconomicsFormat';

/** Yields in the user's units. Soil results stay in the laboratory's. */
export function useLayerFormat() {
  const format = useFormat();
  const economics = useEconomicsFormat();
  return useMemo(() => {
    const result = (value: number, unit: string) => `${format.number(value)} ${unit}`.trim();
    return {
      result,
      yield: economics.yield,
      summary: (layer: Pick<Layer, 'kind' | 'summaryValue' | 'unit' | 'crop' | 'measure'>) =>
        layer.kind === 'yield' && layer.unit === 't/ha'
          ? economics.yield(layer.summaryValue, layer.crop)
          : `${layer.measure} ${result(layer.summaryValue, layer.unit)}`.trim(),
    };
  }, [format, economics]);
}
