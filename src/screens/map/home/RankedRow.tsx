import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Field } from '../../../../domain/records';
import { Row, Stack } from '../../../components/Layout';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { colours, radii, sizes, space, tones } from '../../../theme';
import { FieldPills } from '../../fields/FieldPills';
import type { Metric } from './metrics';
import type { ComparedField, Comparison } from './useComparison';

interface Props {
  row: ComparedField;
  metric: Metric;
  scale: Comparison['scale'];
  onPress(field: Field): void;
}

export const RankedRow = memo(function RankedRow({
  row: { field, crop, colour, value, text, otherText, restriction },
  metric,
  scale,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Tappable testID="field-row" onPress={() => onPress(field)} style={styles.row}>
      <View style={[styles.edge, { backgroundColor: colour }]} />
      <Stack fill gap="xs">
        <Row align="flex-start">
          <Stack fill gap="none">
            <Text kind="strong" numberOfLines={1}>
              {field.name}
            </Text>
            <Text kind="small" colour="soft" numberOfLines={1}>
              {[crop, format.area(field.areaHa)].filter(Boolean).join(' · ')}
            </Text>
          </Stack>
          {metric !== 'crop' && (
            <View style={styles.figures}>
              <Text kind={text ? 'strong' : 'small'} colour={text ? 'text' : 'muted'}>
                {text ?? t('map.noData')}
              </Text>
              {otherText && (
                <Text kind="small" colour="soft">
                  {otherText()}
                </Text>
              )}
            </View>
          )}
        </Row>
        {scale && value !== null && <Bar value={value} min={scale.min} max={scale.max} colour={colour} />}
        <FieldPills field={field} restriction={restriction} />
      </Stack>
    </Tappable>
  );
});

/** Runs from zero, so a loss points left of a gain. */
function Bar({ value, min, max, colour }: { value: number; min: number; max: number; colour: string }) {
  const floor = Math.min(min, 0);
  const percent = (amount: number) => `${(100 * amount) / (Math.max(max, 0) - floor || 1)}%` as const;
  const place = { marginLeft: percent(Math.min(value, 0) - floor), width: percent(Math.abs(value)) };
  return (
    <View style={[styles.bar, styles.track]}>
      <View style={[styles.bar, place, { backgroundColor: colour }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    minHeight: sizes.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
    borderTopWidth: 1,
    borderColor: colours.borderLight,
  },
  edge: { width: 5, borderRadius: radii.round },
  figures: { alignItems: 'flex-end' },
  bar: { height: 6, borderRadius: radii.round },
  track: { backgroundColor: tones.neutral.tint },
});
