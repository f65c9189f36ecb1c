import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { nameKey } from '../../../domain/products/merge';
import { countsIn, isSeedUnit, tradeUnit } from '../../../domain/products/units';
import type { Payload, Product } from '../../../domain/records';
import { catalogueOf } from '../../../domain/rules/catalogue';
import { cataloguePrice, priceOf } from '../../../domain/rules/prices';
import { useFarm, useTable } from '../../hooks/useFarm';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import type { Format, ReadNumber } from '../../i18n/format';
import { useLabelFactsForm } from '../audit/useLabelFactsForm';

const startingValues = (product: Product | undefined, format: Format) => ({
  name: product?.name ?? '',
  activeIngredient: product?.activeIngredient ?? '',
  unit: product?.unit ?? (format.unitSystem === 'metric' ? 'L/ha' : 'fl oz/ac'),
  method: product?.method ?? ('byRate' as const),
  labelMinRate: format.input(product?.labelMinRate),
  labelMaxRate: format.input(product?.labelMaxRate),
  seedsPerBag: format.input(product?.seedsPerBag),
  costPerUnit: format.input(cataloguePrice(product, format.currency)?.costPerUnit),
  /** Until one is chosen, it follows the rate's unit. */
  costUnit: product?.costUnit ?? null,
  documents: { labelDocKey: product?.labelDocKey ?? null, sdsDocKey: product?.sdsDocKey ?? null },
});

function readNumbers(values: ReturnType<typeof startingValues>, format: Format) {
  const kind = values.unit.startsWith('seeds') ? 'size' : 'rate';
  const bag = format.readNumber(values.seedsPerBag, { kind: 'size', min: 1 });
  const usable = bag.value !== null && Number.isInteger(bag.value);
  return {
    min: format.readNumber(values.labelMinRate, { kind }),
    max: format.readNumber(values.labelMaxRate, { kind, positive: true }),
    // The bag size is hidden for other units, where an error at it could not be seen.
    bag: isSeedUnit(values.unit) || usable ? bag : ({ value: null } as ReadNumber),
    price: format.readNumber(values.costPerUnit, { kind: 'size' }),
  };
}

export function useProductForm(opened: Product | undefined) {
  const { t } = useTranslation();
  const format = useFormat();
  const { actor, farm } = useFarm();
  const products = useTable('product');
  const label = useLabelFactsForm(opened);
  const orgId = opened?.orgId ?? catalogueOf(actor, farm);
  const takenNames = useMemo(() => {
    const names = new Set(products.all().flatMap((other) => (other.orgId === orgId ? nameKey(other.name) : [])));
    names.delete(nameKey(opened?.name ?? ''));
    return names;
  }, [products, orgId, opened]);

  const form = useForm(startingValues(opened, format), (values) => {
    const { min, max, bag, price } = readNumbers(values, format);
    const { name, unit, costUnit } = values;
    return {
      name: name.trim() ? takenNames.has(nameKey(name)) && t('catalogue.product.nameTaken') : t('common.required'),
      labelMinRate: min.error,
      labelMaxRate: max.error ?? ((min.value ?? 0) > (max.value ?? Infinity) && t('catalogue.product.belowMinimum')),
      seedsPerBag: bag.error ?? (!Number.isInteger(bag.value ?? 1) && t('catalogue.product.wholeNumber')),
      costPerUnit: price.error,
      costUnit:
        price.value !== null &&
        !!costUnit &&
        !countsIn(unit, costUnit) &&
        t('catalogue.product.priceUnitClash', { unit: format.unit(unit) }),
    };
  });
  const costUnit = form.values.costUnit ?? tradeUnit(form.values.unit, format.unitSystem);
  /** A price set in another currency. It stays as it is unless one is typed here. */
  const foreignPrice = cataloguePrice(opened, farm.currency) ? undefined : priceOf(opened);

  function read(): Payload<'product'> | null {
    if ([form.validate(), label.validate()].includes(false)) return null;
    const { name, activeIngredient, unit, method, documents } = form.values;
    const { min, max, bag, price } = readNumbers(form.values, format);
    return {
      name: name.trim(),
      activeIngredient: activeIngredient.trim(),
      unit,
      method: method === 'byRate' ? null : method,
      labelMinRate: min.value,
      labelMaxRate: max.value,
      seedsPerBag: bag.value,
      costPerUnit: price.value,
      costUnit: price.value === null ? null : costUnit,
      costCurrency: farm.currency,
      ...(foreignPrice && price.value === null && { ...foreignPrice, costCurrency: opened?.costCurrency }),
      ...documents,
      ...label.read(),
    };
  }
  return { ...form, changed: form.changed || label.changed, label, costUnit, foreignPrice, read };
}
