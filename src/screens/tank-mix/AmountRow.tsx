import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { bagsFor } from '../../../domain/tank-mix/seed';
import { amountIn, splitRateUnit, type AmountUnit, type Quantity, type RateUnit } from '../../../domain/units';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { colours, space } from '../../theme';

/** A name and how much of it, large enough to read at the filling point. */
export function AmountRow({ name, amount, notes = [] }: { name: string; amount: string; notes?: string[] }) {
  return (
    <Row role="group" aria-label={name} style={styles.row}>
      <Stack fill>
        <Text>{name}</Text>
      </Stack>
      <Stack gap="none" style={styles.amounts}>
        <Text kind="title">{amount}</Text>
        {notes.map((note) => (
          <Text key={note} kind="small" colour="soft">
            {note}
          </Text>
        ))}
      </Stack>
    </Row>
  );
}

/** These are no round fraction of a gallon or pound, so an amount is given in them as well. */
const jugUnits: AmountUnit[] = ['fl oz', 'pt', 'qt', 'oz'];

interface Props {
  line: { name: string; unit: RateUnit; seedsPerBag: number | null };
  amount: Quantity | null | undefined;
}

export function ProductAmount({ line: { name, unit, seedsPerBag }, amount }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!amount) return null;

  const ways = [format.quantity(amount)];
  const typedUnit = splitRateUnit(unit).amount;
  if (format.unitSystem === 'imperial' && jugUnits.includes(typedUnit)) {
    ways.unshift(`${format.number(amountIn(amount, typedUnit) ?? 0, 1)} ${typedUnit}`);
  }
  const bags = bagsFor(amount, seedsPerBag);
  if (bags) {
    ways.unshift(format.quantity({ value: bags.used, dimension: 'bags' }));
    ways.push(t('tankMix.toOrder', { bags: format.number(bags.toOrder) }));
  }
  const [first = '', ...notes] = new Set(ways);
  return <AmountRow name={name} amount={first} notes={notes} />;
}

const styles = StyleSheet.create({
  row: { paddingTop: space.md, borderTopWidth: 1, borderColor: colours.borderLight },
  amounts: { maxWidth: '60%', alignItems: 'flex-end' },
});
