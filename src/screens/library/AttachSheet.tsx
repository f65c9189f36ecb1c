import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '../../../domain/records';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useFarm } from '../../hooks/useFarm';
import { ProductDocsPanel } from './ProductDocsPanel';

/** Attaches PDFs to a product without opening its whole form. */
export function AttachSheet({ product, onClose }: { product: Product; onClose(): void }) {
  const { t } = useTranslation();
  const farm = useFarm();
  const { id, version, labelDocKey, sdsDocKey } = product;
  const [keys, setKeys] = useState({ labelDocKey, sdsDocKey });

  async function save() {
    if (keys.labelDocKey !== labelDocKey || keys.sdsDocKey !== sdsDocKey)
      await farm.save('product', { id, version, ...keys });
    onClose();
  }
  return (
    <Sheet
      title={product.name}
      onClose={onClose}
      footer={
        <>
          <Button fill look="pale" label={t('common.cancel')} onPress={onClose} />
          <Button fill label={t('common.save')} onPress={save} />
        </>
      }
    >
      <ProductDocsPanel value={keys} onChange={setKeys} />
    </Sheet>
  );
}
