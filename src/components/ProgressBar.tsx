import { StyleSheet, View } from 'react-native';
import { colours, radii, space } from '../theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', overflow: 'hidden', borderRadius: radii.round, backgroundColor: colours.border },
  bar: { height: space.sm, borderRadius: radii.round, backgroundColor: colours.primary },
});
