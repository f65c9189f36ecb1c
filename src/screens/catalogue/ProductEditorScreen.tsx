import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countsIn, isSeedUnit } from '../../../domain/products/units';
import type { Product } from '../../../domain/records';
import { mayEditProduct } from '../../../domain/rules/catalogue';
import { amountUnits, isConcentration } from '../../../domain/units';
import { Blank } from '../../components/Blank';
import { Choice } from '../../components/Choice';
import { Row } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { NumberBox, TextBox } from '../../components/TextBox';
import { useFarm, useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { LabelFactsFields } from '../audit/LabelFactsFields';
import { ProductDocsPanel } from '../library/ProductDocsPanel';
import { SyncNotice } from '../sync/SyncNotice';
import { singleUnit } from './product-text';
import { ProductView } from './ProductView';
import { RateUnitChoice } from './RateInput';
import { useProductForm } from './useProductForm';
import { useRecordEditor } from './useRecordEditor';

export type ProductEditorParams = { productId?: string } | undefined;

export function ProductEditorScreen({ route: { params } }: ScreenProps<ProductEditorParams>) {
  const { t } = useTranslation();
  const { actor, farm } = useFarm();
  const product = useTable('product').get(params?.productId);
  const [opened] = useState(product);
  if ((opened || !params?.productId) && mayEditProduct(actor, opened, farm)) return <ProductForm opened={opened} />;
  if (product) return <ProductView product={product} />;
  return (
    <Page title={t('catalogue.products')}>
      <Blank icon="flask-outline" title={t('common.gone')} />
    </Page>
  );
}

const methods = ['byRate', 'spray', 'spread'] as const;

function ProductForm({ opened }: { opened: Product | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useProductForm(opened);
  const { unit, documents } = form.values;
  const priceUnits = amountUnits.filter((each) => countsIn(unit, each) || each === form.costUnit);
  const priceHint = form.foreignPrice
    ? t('catalogue.product.foreignPrice', {
        price: `${format.number(form.foreignPrice.costPerUnit, 6)} ${opened?.costCurrency}/${singleUnit(t, form.foreignPrice.costUnit)}`,
        currency: format.currency,
      })
    : t('catalogue.product.priceHint');

  return (
    <Page {...useRecordEditor('product', opened, form)}>
      {opened && <SyncNotice recordId={opened.id} />}
      <Panel>
        <TextBox label={t('common.name')} {...form.bind('name')} />
        <TextBox label={t('catalogue.columns.activeIngredient')} {...form.bind('activeIngredient')} />
      </Panel>
      <Panel icon="speedometer-outline" title={t('catalogue.product.rates')} hint={t('catalogue.product.ratesHint')}>
        <RateUnitChoice label={t('catalogue.columns.unit')} {...form.bind('unit')} />
        <Row>
          <NumberBox fill label={t('catalogue.columns.minRate')} {...form.bind('labelMinRate')} />
          <NumberBox fill label={t('catalogue.columns.maxRate')} {...form.bind('labelMaxRate')} />
        </Row>
        {isSeedUnit(unit) && (
          <NumberBox
            label={t('catalogue.columns.seedsPerBag')}
            hint={t('catalogue.product.bagHint')}
            {...form.bind('seedsPerBag')}
          />
        )}
        {!isSeedUnit(unit) && !isConcentration(unit) && (
          <Choice
            label={t('catalogue.product.method')}
            options={methods.map((value) => ({ value, label: t(`catalogue.product.methods.${value}`) }))}
            {...form.bind('method')}
          />
        )}
      </Panel>
      <Panel icon="pricetag-outline" title={t('catalogue.product.cost')} hint={priceHint}>
        <Row>
          <NumberBox fill label={t('catalogue.columns.price')} unit={format.currency} {...form.bind('costPerUnit')} />
          <Choice
            fill
            label={t('catalogue.product.per')}
            options={priceUnits.map((value) => ({ value, label: singleUnit(t, value) }))}
            {...form.bind('costUnit')}
            value={form.costUnit}
          />
        </Row>
      </Panel>
      <LabelFactsFields form={form.label} unit={unit} />
      <ProductDocsPanel value={documents} onChange={(changed) => form.set({ documents: changed })} />
    </Page>
  );
}
