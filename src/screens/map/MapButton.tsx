import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { colours, radii, shadows } from '../../theme';
import { mapColours } from './map-theme';

/** A round control that floats over a map. */
export function MapButton(props: { icon: IconName; label: string; onPress(): unknown; disabled?: boolean }) {
  return <IconButton {...props} colour={colours.onDark} style={styles.round} />;
}

const styles = StyleSheet.create({
  round: { borderRadius: radii.round, backgroundColor: mapColours.control, ...shadows.mid },
});
