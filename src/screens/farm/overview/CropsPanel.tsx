import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CropArea } from '../../../../domain/overview';
import { Row, Stack } from '../../../components/Layout';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { colours, radii, space, tones } from '../../../theme';

interface Props {
  crops: CropArea[];
  totalHa: number;
  /** The season picker. */
  children: ReactNode;
}

export function CropsPanel({ crops, totalHa, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Panel
      icon="leaf-outline"
      title={t('farm.overview.crops')}
      hint={crops.length ? undefined : t('farm.overview.noFields')}
    >
      {children}
      {crops.map(({ crop, areaHa, fieldCount }) => (
        <Stack key={crop ?? ''} gap="xs">
          <Row>
            <Stack fill>
              <Text kind="strong">
                {crop ?? t('farm.overview.noCrop')}
                <Text kind="small" colour="muted">{`  ${t('farm.overview.fieldCount', { count: fieldCount })}`}</Text>
              </Text>
            </Stack>
            <Text>{format.measure('area', areaHa, 1)}</Text>
          </Row>
          <View style={styles.track}>
            <View style={[styles.bar, !crop && styles.bare, { width: `${(100 * areaHa) / totalHa}%` }]} />
          </View>
        </Stack>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.round, backgroundColor: tones.neutral.tint },
  bar: { height: space.sm, minWidth: space.sm, borderRadius: radii.round, backgroundColor: colours.primary },
  bare: { backgroundColor: colours.soil },
});
