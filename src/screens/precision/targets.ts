import type { TFunction } from 'i18next';
import type { Job } from '../../../domain/records';
import { machineUnits, type FileRate } from '../../../domain/records/controller-file';
import { convertRate, isConcentration, type RateUnit } from '../../../domain/units';
import type { Format } from '../../i18n/format';

/** Something in a job that a machine can vary. */
export interface Target {
  value: string;
  label: string;
  /** The job's own rate for it. */
  rate: number;
  unit: RateUnit;
  meters: Pick<FileRate, 'productId' | 'mixedProductIds'>;
}

/** A job's products, after its tank mix if it has one: that is what most sprayers vary. */
export function targetsOf({ lines, waterRateLha }: Job, t: TFunction, format: Format): Target[] {
  const once = lines.filter((line, index) => lines.findIndex((other) => other.productId === line.productId) === index);
  const products = once
    .filter(({ unit }) => !isConcentration(unit))
    .map(({ productId, product, rate, unit }) => ({
      value: productId,
      label: product?.name ?? '',
      rate,
      unit,
      meters: { productId, mixedProductIds: [] },
    }));
  if (!waterRateLha || !lines.length) return products;
  const tankMix = {
    value: 'tankMix',
    label: t('precision.tankMix'),
    rate: format.shown('waterRate', waterRateLha),
    unit: format.unitOf('waterRate') as RateUnit,
    meters: { productId: null, mixedProductIds: once.map((line) => line.productId) },
  };
  return [tankMix, ...products];
}

/** The units that measure the same kind of thing as this one. */
export const unitsLike = (unit: RateUnit) =>
  machineUnits.filter((other) => convertRate({ rate: 1, unit }, other, { seedsPerBag: 1 }) !== null);
