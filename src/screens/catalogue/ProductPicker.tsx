import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '../../../domain/records';
import { byName } from '../../../domain/search';
import { Choice } from '../../components/Choice';
import { useTable } from '../../hooks/useFarm';

/** Searches the farm's catalogues by name or active ingredient. It stays empty, ready for the next product. */
export function ProductPicker({ onPick, error }: { onPick(product: Product): void; error?: string }) {
  const { t } = useTranslation();
  const products = useTable('product');
  const options = useMemo(
    () =>
      [...products.all()]
        .sort(byName)
        .map(({ id, name, activeIngredient }) => ({ value: id, label: name, detail: activeIngredient })),
    [products],
  );
  return (
    <Choice
      searchable
      label={t('catalogue.addProduct')}
      placeholder={t('catalogue.searchProducts')}
      hint={options.length ? undefined : t('catalogue.noneToPick')}
      error={error}
      options={options}
      value={null}
      onChange={(id) => products.pick([id]).forEach((product) => onPick(product))}
    />
  );
}
