import { colourFor } from '../../../domain/colour-scale';
import type { SampleMeasure } from '../../../domain/layers/samples';
import { colourRange } from '../../../domain/layers/spread';
import type { MapImage } from '../../services/map';
import type { MapDot } from '../map/scene/types';
import type { OpenLayer } from './useLayerData';

/** Results in different units must not share a scale, so the unit is part of a measure's name. */
export const measureLabel = ({ name, unit }: Pick<SampleMeasure, 'name' | 'unit'>) =>
  unit && !name.includes(`(${unit})`) ? `${name} (${unit})` : name;

export const imagesOf = (open: readonly OpenLayer[]): MapImage[] =>
  open.flatMap(({ layer, imageUri }) =>
    layer.imageBounds && imageUri ? { id: layer.fileKey, uri: imageUri, bounds: layer.imageBounds } : [],
  );

/** The samples of some layers as dots on one scale, for the `wanted` measure or else the first. */
export function drawSamples(open: readonly OpenLayer[], wanted: string | undefined) {
  const sets = open.flatMap(({ layer, data }) =>
    data?.kind === 'sampling' ? { key: layer.fileKey, ...data.samples } : [],
  );
  const measures = sets.flatMap((set) => set.measures);
  const labels = [...new Set(measures.map(measureLabel))];
  const label = labels.find((each) => each === wanted) ?? labels[0];
  const shown = measures.filter((measure) => measureLabel(measure) === label);
  const range = colourRange(shown.flatMap(({ values }) => values));
  const dots = sets.flatMap(({ key, positions, measures: own }) => {
    const values = own.find((measure) => measureLabel(measure) === label)?.values;
    return positions.map((position, index): MapDot => ({
      id: `${key}/${index}`,
      position,
      colour: colourFor(values?.[index], range.low, range.high),
    }));
  });
  return { labels, label, measure: shown[0], range, dots };
}
