import { useTranslation } from 'react-i18next';
import type { ProductColumn } from '../../../domain/products/import';
import type { Payload } from '../../../domain/records';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { useFarm } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { priceText, rangeText } from './product-text';

/** Everything that is known of a product. What is missing shows as unknown. */
export function ProductFacts({ product }: { product: Payload<'product'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { can } = useFarm();
  const { unit, labelMinRate, labelMaxRate, seedsPerBag, reentryHours } = product;
  const fact = (column: ProductColumn, value: string | false) => (
    <Fact half label={t(`catalogue.columns.${column}`)} value={value || t('catalogue.product.unknown')} />
  );
  return (
    <>
      <Panel icon="flask-outline" title={t('catalogue.product.facts')}>
        <Row wrap gap="md">
          {fact('activeIngredient', product.activeIngredient)}
          {fact('rateRange', rangeText(t, format, { min: labelMinRate, max: labelMaxRate }, unit))}
          {seedsPerBag !== null && fact('seedsPerBag', format.number(seedsPerBag))}
          {fact('registrationNumber', product.registrationNumber)}
          {fact('modeOfAction', product.modeOfAction)}
          {fact('reentryHours', reentryHours !== null && `${format.number(reentryHours)} h`)}
          {can('seeMoney') && fact('price', priceText(t, format, product))}
        </Row>
      </Panel>
      {product.cropLabels.map(({ crop, minRate, maxRate, seasonMax, maxUses, withholdingDays }, index) => (
        <Panel key={index} icon="leaf-outline" title={crop}>
          <Row wrap gap="md">
            {fact(
              'rateRange',
              rangeText(t, format, { min: minRate ?? labelMinRate, max: maxRate ?? labelMaxRate }, unit),
            )}
            {fact('seasonMax', seasonMax !== null && format.rate({ rate: seasonMax, unit }))}
            {fact('maxUses', maxUses !== null && format.number(maxUses))}
            {fact(
              'withholdingDays',
              withholdingDays !== null && t('catalogue.product.days', { count: withholdingDays }),
            )}
          </Row>
        </Panel>
      ))}
    </>
  );
}
