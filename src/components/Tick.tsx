import { StyleSheet } from 'react-native';
import { colours, sizes, space } from '../theme';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
}

const marks = { checkbox: ['square-outline', 'checkbox'], radio: ['radio-button-off', 'radio-button-on'] } as const;

/** A line that is ticked or not. */
export function Tick({ label, detail, value, onChange, role = 'checkbox', disabled }: Props) {
  return (
    <Tappable role={role} aria-checked={value} disabled={disabled} onPress={() => onChange(!value)} style={styles.line}>
      <Icon name={marks[role][value ? 1 : 0]} size={26} colour={value ? colours.primary : colours.muted} />
      <Stack fill gap="none">
        <Text>{label}</Text>
        {!!detail && (
          <Text kind="small" colour="muted">
            {detail}
          </Text>
        )}
      </Stack>
    </Tappable>
  );
}

/** A list with one item added or, if it is there, taken out. */
export const toggled = <T,>(list: readonly T[], item: T) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.touch,
    paddingVertical: space.sm,
  },
});
