import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAction } from '../hooks/useAction';
import { colours, gradients, radii, shadows, sizes, space, tones } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const inks = {
  solid: colours.onDark,
  pale: colours.primaryDark,
  plain: colours.primary,
  danger: colours.onDark,
  paleDanger: colours.error,
};

interface Props {
  label: string;
  icon?: IconName;
  /** While a promise that it returns is pending, the button is busy. A failure is shown as a toast. */
  onPress(): unknown;
  look?: keyof typeof inks;
  disabled?: boolean;
  /** Shares a row evenly with its neighbours. */
  fill?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, icon, onPress, look = 'solid', disabled, fill, style }: Props) {
  const [press, busy] = useAction(onPress);
  const ink = inks[look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => press()}
      style={[styles.button, styles[look], fill && styles.fill, style]}
    >
      {look === 'solid' && <LinearGradient colors={gradients.action} style={StyleSheet.absoluteFill} />}
      <Row>
        {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} size={20} colour={ink} />}
        <Text kind="strong" centred style={[styles.label, { color: ink }]}>
          {label}
        </Text>
      </Row>
    </Tappable>
  );
}

/** A list's main action, floating at its bottom right. */
export function FloatingButton(props: Pick<Props, 'label' | 'icon' | 'onPress'>) {
  return (
    <View style={styles.floating}>
      <Button icon="add" {...props} style={styles.pill} />
    </View>
  );
}

interface IconButtonProps extends Pick<Props, 'label' | 'onPress' | 'disabled' | 'style'> {
  icon: IconName;
  colour?: string;
}

export function IconButton({ label, icon, colour = colours.primaryDark, onPress, disabled, style }: IconButtonProps) {
  const [press, busy] = useAction(onPress);
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => press()}
      style={[styles.square, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colour} /> : <Icon name={icon} colour={colour} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  solid: { backgroundColor: colours.primary },
  pale: { backgroundColor: colours.card, borderWidth: 1, borderColor: colours.borderStrong },
  plain: { paddingHorizontal: space.sm },
  danger: { backgroundColor: colours.error },
  paleDanger: { backgroundColor: tones.error.tint, borderWidth: 1, borderColor: colours.error },
  fill: { flexGrow: 1 },
  label: { flexShrink: 1 },
  floating: { position: 'absolute', right: space.lg, bottom: space.lg, borderRadius: radii.round, ...shadows.high },
  pill: { minHeight: sizes.touch + space.xs, borderRadius: radii.round, paddingRight: space.xl },
  square: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
