import { useMemo, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { valueAt, type Grid } from '../../../domain/layers/grid';
import { filledValues, meanOf, nearestSample, type Samples } from '../../../domain/layers/samples';
import { colourRange } from '../../../domain/layers/spread';
import type { Layer } from '../../../domain/records';
import type { Position } from '../../../domain/records/parts';
import { Fact, IconFact } from '../../components/Fact';
import { FigureCard } from '../../components/FigureCard';
import { Row } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { useTable } from '../../hooks/useFarm';
import { useWide } from '../../hooks/useWide';
import { colours } from '../../theme';
import { FieldsMap } from '../map/FieldsMap';
import { Legend } from '../map/Legend';
import { drawSamples, imagesOf, measureLabel } from './drawing';
import { Histogram } from './Histogram';
import { kindLooks } from './LayerRow';
import { MeasureChips } from './MeasureChips';
import type { OpenLayer } from './useLayerData';
import { useLayerFormat } from './useLayerFormat';

const NO_FIGURE = '–';

interface ViewProps {
  layer: Layer;
  open: OpenLayer[];
}

type MapProps = Pick<ComponentProps<typeof FieldsMap>, 'images' | 'dots' | 'onPress'>;

function LayerMap({ layer, marked, ...map }: MapProps & { layer: Layer; marked?: Position }) {
  const { t } = useTranslation();
  const field = useTable('field').get(layer.fieldId);
  // The field goes unnamed, so that no label covers the layer.
  const fields = useMemo(() => (field ? [{ id: field.id, boundary: field.boundary }] : []), [field]);
  const label = t('layers.here');
  const pins = useMemo(
    () =>
      marked
        ? [{ id: marked.join(), position: marked, colour: colours.text, label: () => label, icon: 'locate' as const }]
        : [],
    [marked, label],
  );
  return <FieldsMap {...map} fields={fields} pins={pins} height={useWide() ? 440 : 320} />;
}

export function YieldView({ layer, open, grid }: ViewProps & { grid: Grid }) {
  const { t } = useTranslation();
  const format = useLayerFormat();
  const [tapped, setTapped] = useState<Position>();
  const images = useMemo(() => imagesOf(open), [open]);
  const range = useMemo(() => colourRange(grid.values), [grid]);
  const show = (value: number | null) => (value === null ? t('map.noData') : format.yield(value, layer.crop));
  return (
    <>
      <LayerMap layer={layer} images={images} marked={tapped} onPress={(position) => setTapped(position)} />
      <Legend low={show(range.low)} high={show(range.high)} />
      <Row wrap aria-live="polite">
        <FigureCard {...kindLooks.yield} label={t('layers.meanYield')} value={format.summary(layer)} />
        <FigureCard
          icon="locate-outline"
          tone="neutral"
          label={t(tapped ? 'layers.here' : 'layers.tapMap')}
          value={tapped ? show(valueAt(grid, tapped)) : NO_FIGURE}
        />
      </Row>
      <Panel icon="bar-chart-outline" title={t('layers.areaByYield')}>
        <Histogram values={grid.values} bands={16} show={show} />
      </Panel>
    </>
  );
}

export function SamplesView({ layer, open, samples }: ViewProps & { samples: Samples }) {
  const { t } = useTranslation();
  const format = useLayerFormat();
  const [wanted, setWanted] = useState<string>();
  const [chosen, setChosen] = useState(-1);
  const { labels, label, measure, range, dots } = useMemo(() => drawSamples(open, wanted), [open, wanted]);
  if (!measure) return null;
  const show = (value: number | null | undefined, unit = measure.unit) =>
    typeof value === 'number' ? format.result(value, unit) : NO_FIGURE;
  const marked = samples.positions[chosen];
  const sampleName = t('layers.sample', { name: samples.names[chosen] });
  const filled = filledValues(measure);
  return (
    <>
      <MeasureChips labels={labels} value={label} onChange={setWanted} />
      <LayerMap layer={layer} dots={dots} marked={marked} onPress={(at) => setChosen(nearestSample(samples, at))} />
      <Legend low={show(range.low)} high={show(range.high)} noData={filled.length < dots.length} />
      <Row wrap aria-live="polite">
        <FigureCard
          {...kindLooks.sampling}
          label={t('layers.meanOf', { name: measure.name })}
          value={show(meanOf(measure))}
        />
        <FigureCard
          icon="locate-outline"
          tone="neutral"
          label={marked ? sampleName : t('layers.tapSample')}
          value={show(measure.values[chosen])}
        />
      </Row>
      {marked && (
        <Panel icon="list-outline" title={t('layers.allResults')}>
          <Row wrap gap="md">
            {samples.measures.map((each) => (
              <Fact half key={measureLabel(each)} label={each.name} value={show(each.values[chosen], each.unit)} />
            ))}
          </Row>
        </Panel>
      )}
      <Panel icon="bar-chart-outline" title={t('layers.samplesBy', { name: measure.name })}>
        <Histogram values={measure.values} bands={Math.min(12, Math.ceil(Math.sqrt(filled.length)) + 1)} show={show} />
        <IconFact
          icon="resize-outline"
          text={t('layers.range', { min: show(Math.min(...filled)), max: show(Math.max(...filled)) })}
        />
      </Panel>
    </>
  );
}
