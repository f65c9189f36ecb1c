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
      [...products.all()].sort(byName).map(({ id, name, activeIngredient, authorName }, index, sorted) => {
        // The farm and its consultant may each list a product, with their own limits and price.
        const twin = sorted[index - 1]?.name === name || sorted[index + 1]?.name === name;
        return { value: id, label: name, detail: [activeIngredient, twin && authorName].filter(Boolean).join(' · ') };
      }),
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
