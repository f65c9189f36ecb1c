import { useTranslation } from 'react-i18next';
import { belongsTo, countsIn, isSeedUnit } from '../../../domain/products/units';
import { convertRate, rateUnits, splitRateUnit, type RateUnit } from '../../../domain/units';
import { Choice } from '../../components/Choice';
import { IconFact } from '../../components/Fact';
import type { LabelledProps } from '../../components/Labelled';
import { Row, Stack } from '../../components/Layout';
import { NumberBox } from '../../components/TextBox';
import { useFormat } from '../../hooks/useFormat';

export interface TypedRate {
  rate: string;
  unit: RateUnit;
}

interface UnitProps extends LabelledProps {
  value: RateUnit | null;
  onChange(unit: RateUnit): void;
  /** Units that can be checked against this one come first. */
  like?: RateUnit;
}

export function RateUnitChoice({ like, ...choice }: UnitProps) {
  const format = useFormat();
  const rank = (unit: RateUnit) =>
    (like && !countsIn(like, splitRateUnit(unit).amount) ? 2 : 0) + (belongsTo(unit, format.unitSystem) ? 0 : 1);
  const options = [0, 1, 2, 3]
    .flatMap((place) => rateUnits.filter((unit) => rank(unit) === place))
    .map((value) => ({ value, label: format.unit(value) }));
  return <Choice options={options} {...choice} />;
}

interface Props {
  value: TypedRate;
  onChange(value: TypedRate): void;
  error?: string;
  /** A catalogue product, or a job line's copy of one. */
  product?: { unit?: RateUnit; seedsPerBag: number | null } | null;
}

/** A rate as typed, beside its unit. Changing the unit never changes the number. */
export function RateInput({ value: { rate, unit }, onChange, error, product }: Props) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Row>
        <NumberBox
          fill
          label={t('catalogue.rate')}
          value={rate}
          error={error}
          onChange={(typed) => onChange({ rate: typed, unit })}
        />
        <RateUnitChoice
          fill
          label={t('catalogue.unit')}
          like={product?.unit}
          value={unit}
          onChange={(chosen) => onChange({ rate, unit: chosen })}
        />
      </Row>
      {isSeedUnit(unit) && <SeedConversion rate={rate} unit={unit} seedsPerBag={product?.seedsPerBag} />}
    </Stack>
  );
}

/** A rate in bags as seeds, or the other way round. */
function SeedConversion({ rate, unit, seedsPerBag }: TypedRate & { seedsPerBag?: number | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!seedsPerBag) return <IconFact icon="information-circle-outline" text={t('catalogue.noBagSize')} />;
  const { amount, per } = splitRateUnit(unit);
  const other = `${amount === 'bags' ? 'seeds' : 'bags'}/${per}` as RateUnit;
  const { value } = readRate(format, { rate, unit });
  const converted = value && convertRate({ rate: value, unit }, other, { seedsPerBag });
  if (!converted) return null;
  const text = `${format.number(converted, amount === 'bags' ? 0 : 2)} ${format.unit(other)}`;
  return <IconFact icon="swap-horizontal-outline" text={text} />;
}

/** Seeds come in thousands, so `80,000` is plain there. In any other unit it could be a decimal, and is asked about. */
export const readRate = (format: ReturnType<typeof useFormat>, { rate, unit }: TypedRate, required = true) =>
  format.readNumber(rate, { kind: unit.startsWith('seeds') ? 'size' : 'rate', required, positive: true });
