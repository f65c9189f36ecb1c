import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colourFor } from '../../../domain/colour-scale';
import { colourRange, histogram } from '../../../domain/layers/spread';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { colours, space } from '../../theme';

interface Props {
  values: Parameters<typeof colourRange>[0];
  bands: number;
  show(value: number): string;
}

/** How a layer's values are spread, in the map's colours. */
export function Histogram({ values, bands, show }: Props) {
  const { t } = useTranslation();
  const { low, high, bars } = useMemo(() => {
    const range = colourRange(values);
    return { ...range, bars: histogram(values, range, bands) };
  }, [values, bands]);
  const tallest = bars.reduce((best, bar) => (bar.share > best.share ? bar : best));
  const commonest = t('layers.commonest', {
    low: show(tallest.low),
    high: show(tallest.high),
    percent: Math.round(tallest.share * 100),
  });
  return (
    <Stack gap="xs">
      <Row role="img" aria-label={t('layers.histogram')} align="flex-end" style={styles.plot}>
        {bars.map((bar, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: `${(100 * bar.share) / (tallest.share || 1)}%`,
                backgroundColor: colourFor((bar.low + bar.high) / 2, low, high),
              },
            ]}
          />
        ))}
      </Row>
      <Row style={styles.axis}>
        {[...new Set([low, (low + high) / 2, high])].map((value) => (
          <Text key={value} kind="tiny" colour="soft">
            {show(value)}
          </Text>
        ))}
      </Row>
      {high > low && (
        <Text kind="small" colour="soft">
          {commonest}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { height: 104, gap: 3, borderBottomWidth: 1, borderColor: colours.borderStrong },
  bar: { flex: 1, borderTopLeftRadius: space.xs, borderTopRightRadius: space.xs },
  axis: { justifyContent: 'space-between' },
});
