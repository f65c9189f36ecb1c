import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
// Inside the sheet, Android gives sideways drags only to this library's own scroll view.
import { ScrollView } from 'react-native-gesture-handler';
import { sumBy } from '../../../../domain/lists';
import { fold } from '../../../../domain/search';
import { Chip } from '../../../components/Chip';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFarm } from '../../../hooks/useFarm';
import { useFormat } from '../../../hooks/useFormat';
import { useWide } from '../../../hooks/useWide';
import { space } from '../../../theme';
import { Legend, Swatch } from '../Legend';
import { metricsFor, type Metric } from './metrics';
import type { ComparedField, Comparison } from './useComparison';

interface Props {
  comparison: Comparison;
  /** Takes the place of the metric's legend while layers are drawn. */
  layerLegend: ReactNode;
  onChange(metric: Metric): void;
}

const MOST_SWATCHES = 8;

export function ComparisonHead({ comparison: { metric, rows, scale, loading }, layerLegend, onChange }: Props) {
  const { t } = useTranslation();
  const { can } = useFarm();
  const format = useFormat();
  const chips = metricsFor(can('seeMoney')).map((each) => (
    <Chip
      key={each}
      role="radio"
      label={t(`map.metrics.${each}`)}
      chosen={each === metric && !layerLegend}
      onPress={() => onChange(each)}
    />
  ));
  const metricLegend =
    metric === 'crop' ? (
      <CropKey rows={rows} />
    ) : loading ? (
      <Text kind="tiny" colour="soft">
        {t('common.loading')}
      </Text>
    ) : (
      <Legend low={scale?.low} high={scale?.high} noData={rows.some(({ value }) => value === null)} />
    );

  return (
    <Stack gap="none">
      <Row wrap style={styles.gutter}>
        <Text kind="heading" role="heading" aria-level={2}>
          {t('map.fieldCount', { count: rows.length })}
        </Text>
        <Text colour="soft">{format.area(sumBy(rows, ({ field }) => field.areaHa))}</Text>
      </Row>
      <View role="radiogroup" aria-label={t('map.colourBy')}>
        <Line>{chips}</Line>
      </View>
      <Stack gap="sm" style={[styles.gutter, styles.legend]}>
        {layerLegend ?? metricLegend}
      </Stack>
    </Stack>
  );
}

/** Wraps in the side panel. In the sheet it scrolls sideways, which leaves the height to the map. */
function Line({ children }: { children: ReactNode }) {
  if (useWide()) return <View style={[styles.wrapped, styles.line]}>{children}</View>;
  return (
    <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false} contentContainerStyle={styles.line}>
      {children}
    </ScrollView>
  );
}

function CropKey({ rows }: { rows: ComparedField[] }) {
  const { t } = useTranslation();
  const crops = [...new Map(rows.map((row) => [fold(row.crop ?? ''), row])).values()];
  return (
    <View role="group" aria-label={t('map.legend')} style={styles.edgeToEdge}>
      <Line>
        {crops.slice(0, MOST_SWATCHES).map(({ id, crop, colour }) => (
          <Swatch key={id} colour={colour} label={crop ?? t('fields.noCrop')} />
        ))}
        {crops.length > MOST_SWATCHES && <Text kind="tiny" colour="soft">{`+${crops.length - MOST_SWATCHES}`}</Text>}
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: space.lg },
  line: { columnGap: space.sm, paddingHorizontal: space.lg },
  legend: { paddingTop: space.xs, paddingBottom: space.md },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  edgeToEdge: { marginHorizontal: -space.lg },
});
