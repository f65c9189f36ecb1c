import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colours, radii, space, tones, type Tone } from '../theme';
import { IconTile, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  value: string;
  label: string;
  icon: IconName;
  tone?: Tone;
}

/** A headline number. In a wrapping Row they sit two to a line on a phone. */
export function FigureCard({ value, label, icon, tone = 'primary' }: Props) {
  return (
    <LinearGradient
      role="group"
      aria-label={label}
      colors={[tones[tone].tint, colours.card]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.card}
    >
      <Text kind={value.length > 9 ? 'title' : 'figure'} tone={tone}>
        {value}
      </Text>
      <Row>
        <Stack fill>
          <Text kind="label" colour="soft">
            {label}
          </Text>
        </Stack>
        <IconTile name={icon} tone={tone} size={32} round />
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: 140,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    padding: space.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colours.border,
  },
});
