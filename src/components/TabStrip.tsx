import { StyleSheet } from 'react-native';
import { colours, radii, shadows, sizes, space, tones } from '../theme';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<T> {
  tabs: { value: T; label: string; count?: number }[];
  value: T;
  onChange(value: NoInfer<T>): void;
}

export function TabStrip<T extends string>({ tabs, value, onChange }: Props<T>) {
  return (
    <Row role="tablist" gap="none" align="stretch" style={styles.strip}>
      {tabs.map((tab) => (
        <Tappable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={[styles.tab, tab.value === value && styles.chosen]}
        >
          <Text kind="label" centred colour={tab.value === value ? 'primary' : 'soft'}>
            {tab.count === undefined ? tab.label : `${tab.label} · ${tab.count}`}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: radii.md, backgroundColor: tones.neutral.tint },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colours.card, borderColor: colours.borderStrong, ...shadows.low },
});
