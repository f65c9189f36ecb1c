import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radii, sizes, tones, type Tone } from '../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Icons only decorate: whatever holds one carries the label. */
export const Icon = memo(function Icon({
  name,
  size = sizes.icon,
  colour = colours.soft,
}: {
  name: IconName;
  size?: number;
  colour?: string;
}) {
  return <Ionicons name={name} size={size} color={colour} aria-hidden />;
});

interface TileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export const IconTile = memo(function IconTile({ name, tone = 'primary', size = sizes.tile, round }: TileProps) {
  const { ink, tint } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tint }, round && styles.round]}>
      <Icon name={name} size={size / 2} colour={ink} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
  round: { borderRadius: radii.round },
});
