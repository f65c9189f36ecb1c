import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countsIn, isSeedUnit } from '../../../domain/products/units';
import type { Payload } from '../../../domain/records';
import { IconFact } from '../../components/Fact';
import { ListCard } from '../../components/ListCard';
import { useFormat } from '../../hooks/useFormat';
import { priceText, rangeText } from './product-text';

function lookOf({ unit }: Payload<'product'>) {
  if (isSeedUnit(unit)) return { icon: 'leaf-outline', tone: 'primary' } as const;
  return countsIn(unit, 'L')
    ? ({ icon: 'flask-outline', tone: 'teal' } as const)
    : ({ icon: 'cube-outline', tone: 'soil' } as const);
}

interface Props {
  product: Payload<'product'>;
  onPress?(): void;
  /** Pills, ahead of the facts. */
  children?: ReactNode;
}

export function ProductCard({ product, onPress, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { labelMinRate: min, labelMaxRate: max, unit, cropLabels, seedsPerBag } = product;
  const range =
    rangeText(t, format, { min, max }, unit) || (!cropLabels.length && !seedsPerBag && t('catalogue.product.noLimits'));
  const price = priceText(t, format, product);
  return (
    <ListCard {...lookOf(product)} title={product.name} subtitle={product.activeIngredient} onPress={onPress}>
      {children}
      {!!range && <IconFact icon="speedometer-outline" text={range} />}
      {cropLabels.length > 0 && (
        <IconFact icon="leaf-outline" text={t('catalogue.product.crops', { count: cropLabels.length })} />
      )}
      {!!seedsPerBag && (
        <IconFact icon="bag-outline" text={t('catalogue.product.bagSize', { seeds: format.number(seedsPerBag) })} />
      )}
      {!!price && <IconFact icon="pricetag-outline" text={price} />}
    </ListCard>
  );
}
