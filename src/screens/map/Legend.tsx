import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colourFor, NO_DATA_COLOUR, scaleColours } from '../../../domain/colour-scale';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { radii, space } from '../../theme';

interface Props {
  title?: string;
  /** The two ends of the scale, formatted. Leave them out if nothing has a value. */
  low?: string;
  high?: string;
  /** Adds the colour of things that have no value. */
  noData?: boolean;
}

/** The key to `colourFor`. */
export function Legend({ title, low, high, noData }: Props) {
  const { t } = useTranslation();
  return (
    <Stack role="group" aria-label={t('map.legend')} gap="xs">
      {!!title && (
        <Text kind="label" colour="soft">
          {title}
        </Text>
      )}
      <Row gap="md">
        {low !== high ? (
          <Row fill>
            <Text kind="tiny">{low}</Text>
            <LinearGradient colors={scaleColours} start={[0, 0]} end={[1, 0]} style={styles.ramp} />
            <Text kind="tiny">{high}</Text>
          </Row>
        ) : (
          !!low && <Swatch colour={colourFor(0, 0, 0)} label={low} />
        )}
        {noData && <Swatch colour={NO_DATA_COLOUR} label={t('map.noData')} />}
      </Row>
    </Stack>
  );
}

export function Swatch({ colour, label }: { colour: string; label: string }) {
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: colour }]} />
      <Text kind="tiny" colour="soft">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  ramp: { flex: 1, minWidth: space.xl, height: 10, borderRadius: radii.round },
  swatch: { width: space.md, height: space.md, borderRadius: space.xs },
});
