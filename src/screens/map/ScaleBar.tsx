import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { metresPerPoint, type Viewport } from '../../../domain/geometry/viewport';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { colours, radii, space } from '../../theme';
import { mapColours } from './map-theme';

const WIDEST = 80;
const largeUnits = { metric: { name: 'km', size: 1000 }, imperial: { name: 'mi', size: 5280 } };

/** The largest of 1, 2, 5, 10, 20… that is at most `limit`. */
function roundDown(limit: number) {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find((step) => step * power <= limit) ?? 1);
}

export function ScaleBar({ viewport: { region, zoom }, style }: { viewport: Viewport; style: StyleProp<ViewStyle> }) {
  const format = useFormat();
  const reach = format.shown('length', WIDEST * metresPerPoint((region[1] + region[3]) / 2, zoom));
  const large = largeUnits[format.unitSystem];
  const unit = reach >= large.size ? large : { name: format.unitOf('length'), size: 1 };
  const length = roundDown(reach / unit.size);
  return (
    <View aria-hidden testID="scale-bar" style={[styles.plate, style]}>
      <View style={[styles.bar, { width: (WIDEST * length * unit.size) / reach }]} />
      <Text kind="tiny" colour="soft" allowFontScaling={false}>
        {`${format.number(length)} ${unit.name}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    position: 'absolute',
    pointerEvents: 'none',
    flexDirection: 'column-reverse',
    alignItems: 'center',
    paddingHorizontal: space.xs + 2,
    paddingTop: 2,
    paddingBottom: space.xs + 1,
    borderRadius: radii.sm,
    backgroundColor: mapColours.plate,
  },
  bar: { height: 5, marginTop: -2, borderWidth: 1.5, borderTopWidth: 0, borderColor: colours.soft },
});
