import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { colours, fonts, radii, shadows, sizes, space } from '../../theme';
import { mapColours } from './map-theme';
import { WIDEST_LABEL } from './scene/labels';

interface LabelProps {
  name?: string;
  caption?: string;
  warning?: boolean;
}

/** Hidden from screen readers, which get the same names from the list beside every map. */
export const FieldLabel = memo(function FieldLabel({ name, caption, warning }: LabelProps) {
  return (
    <View aria-hidden testID="field-label" style={styles.label}>
      <Row gap="xs">
        {warning && <Icon name="hand-left" size={11} colour={colours.error} />}
        <Text kind="tiny" numberOfLines={1} allowFontScaling={false} style={styles.name}>
          {name}
        </Text>
      </Row>
      {!!caption && (
        <Text kind="tiny" colour="soft" numberOfLines={1} allowFontScaling={false} style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  );
});

export const PinMark = memo(function PinMark({ colour, icon = 'location' }: { colour: string; icon?: IconName }) {
  return (
    <View style={styles.target}>
      <View style={[styles.disc, { backgroundColor: colour }]}>
        <Icon name={icon} size={13} colour={colours.onDark} />
      </View>
    </View>
  );
});

export const ClusterMark = memo(function ClusterMark({ count }: { count: number }) {
  return (
    <View style={styles.target}>
      <View style={[styles.disc, styles.cluster]}>
        <Text kind="tiny" colour="onDark" allowFontScaling={false}>
          {count}
        </Text>
      </View>
    </View>
  );
});

/** A plain ringed dot: the user's own position, or a corner to drag. */
export function SpotMark({ colour, size }: { colour: string; size: number }) {
  return (
    <View style={styles.target}>
      <View style={[styles.disc, { backgroundColor: colour, minWidth: size, height: size }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignItems: 'center',
    paddingHorizontal: space.xs + 1,
    paddingVertical: 1,
    borderRadius: radii.sm,
    backgroundColor: mapColours.plate,
  },
  name: { maxWidth: WIDEST_LABEL },
  caption: { maxWidth: WIDEST_LABEL, marginTop: -2, fontFamily: fonts.regular },
  target: { minWidth: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  disc: {
    minWidth: 25,
    height: 25,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colours.card,
    ...shadows.mid,
  },
  cluster: { paddingHorizontal: space.xs, backgroundColor: colours.text },
});
