import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { handOf, type Offset } from '../../../../domain/geometry/enclose';
import { ErrorText, Labelled } from '../../../components/Labelled';
import { Row, Stack } from '../../../components/Layout';
import { TabStrip } from '../../../components/TabStrip';
import { Text } from '../../../components/Text';
import { NumberBox } from '../../../components/TextBox';
import { useFormat } from '../../../hooks/useFormat';

interface Props {
  offset: Offset;
  /** The distance as typed, and what is wrong with it. */
  typed: string;
  error: string | undefined;
  /** Known once the track encloses something. */
  clockwise: boolean | undefined;
  onChangeSide(side: Offset['side']): void;
  onType(text: string): void;
}

const sides = ['outward', 'inward'] as const;

export function OffsetControls({ offset: { side, distanceM }, typed, error, clockwise, onChangeSide, onType }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const where = t(`fields.drive.lies.${side}`, { distance: format.measure('length', distanceM, 1) });
  const hand = clockwise === undefined ? '' : t(`fields.drive.hand.${handOf(side, clockwise)}`);
  return (
    <Stack gap="xs">
      <Row gap="md" align="flex-start">
        <Labelled fill label={t('fields.drive.side')}>
          <TabStrip
            tabs={sides.map((value) => ({ value, label: t(`fields.drive.${value}`) }))}
            value={side}
            onChange={onChangeSide}
          />
        </Labelled>
        <View style={styles.distance}>
          <NumberBox
            label={t('fields.drive.offset')}
            unit={format.unitOf('length')}
            selectTextOnFocus
            value={typed}
            onChange={onType}
          />
        </View>
      </Row>
      {error ? (
        <ErrorText text={error} />
      ) : (
        <Text kind="small" colour="soft">
          {distanceM ? `${where} ${hand}`.trim() : t('fields.drive.lies.on')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  distance: { width: 112 },
});
