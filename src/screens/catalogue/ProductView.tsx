import { useTranslation } from 'react-i18next';
import type { Product } from '../../../domain/records';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useFarm } from '../../hooks/useFarm';
import { ProductDocButtons } from '../library/ProductDocButtons';
import { SyncNotice } from '../sync/SyncNotice';
import { ProductFacts } from './ProductFacts';

/** A product for someone who may not change it. */
export function ProductView({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { can } = useFarm();
  return (
    <Page title={product.name}>
      <SyncNotice recordId={product.id} />
      {can('editProducts') && (
        <Notice icon="lock-closed-outline" text={t('catalogue.product.keptBy', { name: product.authorName })} />
      )}
      <ProductDocButtons productId={product.id} />
      <ProductFacts product={product} />
    </Page>
  );
}
