import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colours, sizes, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** A small label over its value. In a wrapping Row, `half` sets facts two to a line. */
export const Fact = memo(function Fact({
  label,
  value,
  tone,
  half,
}: {
  label: string;
  value: string;
  tone?: Tone;
  half?: boolean;
}) {
  return (
    <Stack role="group" aria-label={label} gap="none" style={half && styles.half}>
      <Text kind="small" colour="muted">
        {label}
      </Text>
      <Text tone={tone} selectable>
        {value}
      </Text>
    </Stack>
  );
});

export const IconFact = memo(function IconFact({ icon, text, tone }: { icon: IconName; text: string; tone?: Tone }) {
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon name={icon} size={sizes.smallIcon} colour={tone ? tones[tone].ink : colours.muted} />
      <Text kind="small" colour="soft" tone={tone} style={styles.shrink}>
        {text}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '45%', alignSelf: 'flex-start' },
  shrink: { flexShrink: 1 },
});
