import type { TFunction } from 'i18next';
import type { Payload } from '../../../domain/records';
import { cataloguePrice } from '../../../domain/rules/prices';
import type { AmountUnit, RateUnit } from '../../../domain/units';
import type { Format } from '../../i18n/format';

/** A label's limits in its own unit, or nothing if it has none. */
export function rangeText(
  t: TFunction,
  format: Format,
  { min, max }: Record<'min' | 'max', number | null>,
  unit: RateUnit,
) {
  if (max === null) return min === null ? '' : t('catalogue.atLeast', { rate: format.rate({ rate: min, unit }) });
  const rate = format.rate({ rate: max, unit });
  if (min === null) return t('catalogue.upTo', { rate });
  return min === max ? rate : `${min.toLocaleString(format.locale, { maximumSignificantDigits: 8 })}–${rate}`;
}

/** A unit as it reads after "per". */
export const singleUnit = (t: TFunction, unit: AmountUnit) =>
  unit === 'bags' || unit === 'seeds' ? t(`catalogue.single.${unit}`) : unit;

export function priceText(t: TFunction, format: Format, product: Payload<'product'>) {
  const price = cataloguePrice(product, format.currency);
  if (!price) return '';
  const { costPerUnit, costUnit } = price;
  // A price per gram or per seed is a fraction of a cent.
  const decimals = [2, 3, 4, 5].find((places) => Number(costPerUnit.toFixed(places)) === costPerUnit) ?? 6;
  return `${format.money(costPerUnit, costPerUnit < 1 ? decimals : 2)}/${singleUnit(t, costUnit)}`;
}
