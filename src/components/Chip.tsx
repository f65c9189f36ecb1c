import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colours, radii, sizes, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  chosen: boolean;
  onPress(): void;
  count?: number;
  icon?: IconName;
  /** `radio` where choosing one drops the others. */
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, chosen, onPress, count, icon, role = 'checkbox' }: Props) {
  const colour = chosen ? 'onDark' : 'primary';
  return (
    <Tappable role={role} aria-checked={chosen} onPress={onPress} style={styles.target}>
      <Row gap="xs" style={[styles.chip, chosen && styles.chosen]}>
        {icon && <Icon name={icon} size={sizes.smallIcon} colour={colours[colour]} />}
        <Text kind="label" colour={colour}>
          {count === undefined ? label : `${label} · ${count}`}
        </Text>
      </Row>
    </Tappable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of the page's gutter. */
export function ChipStrip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colours.primary,
    backgroundColor: colours.card,
  },
  chosen: { backgroundColor: colours.primary },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  stripContent: { gap: space.sm, paddingHorizontal: space.lg },
});
