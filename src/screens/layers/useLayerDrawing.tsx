import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colourRange } from '../../../domain/layers/spread';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Legend } from '../map/Legend';
import { drawSamples, imagesOf } from './drawing';
import { LayerTrouble } from './LayerTrouble';
import { MeasureChips } from './MeasureChips';
import { useOpenLayers, type DrawnLayer, type OpenLayer } from './useLayerData';
import { useLayerFormat } from './useLayerFormat';

/** Crops yield too differently to share a scale, so several maps are keyed as low to high within each. */
function YieldLegend({ open }: { open: OpenLayer[] }) {
  const { t } = useTranslation();
  const format = useLayerFormat();
  const [only] = open.filter(({ imageUri }) => imageUri);
  if (!only) return null;
  if (only.data?.kind !== 'yield')
    return <Legend title={t('layers.withinField')} low={t('layers.low')} high={t('layers.high')} />;
  const { low, high } = colourRange(only.data.grid.values);
  const { crop } = only.layer;
  return <Legend title={t('layers.yield')} low={format.yield(low, crop)} high={format.yield(high, crop)} />;
}

/** What a FieldsMap needs to show these layers, and their legend, which is null if there are none. Memoise `layers`. */
export function useLayerDrawing(layers: readonly DrawnLayer[]) {
  const { t } = useTranslation();
  const format = useLayerFormat();
  const { open, loading, error, retry } = useOpenLayers(layers);
  const [wanted, setWanted] = useState<string>();
  const images = useMemo(() => imagesOf(open), [open]);
  const { labels, label, measure, range, dots } = useMemo(() => drawSamples(open, wanted), [open, wanted]);

  const legend = layers.length ? (
    <Stack gap="xs">
      <YieldLegend open={open} />
      {measure && (
        <>
          <MeasureChips labels={labels} value={label} onChange={setWanted} />
          <Legend low={format.result(range.low, measure.unit)} high={format.result(range.high, measure.unit)} noData />
        </>
      )}
      {loading && (
        <Text role="status" kind="small" colour="soft">
          {t('layers.opening')}
        </Text>
      )}
      {!!error && <LayerTrouble error={error} retry={retry} />}
    </Stack>
  ) : null;
  return { images, dots, legend };
}
