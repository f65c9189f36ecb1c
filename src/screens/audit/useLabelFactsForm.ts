import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { CropLabel, LabelFacts } from '../../../domain/records/label';
import { fold } from '../../../domain/search';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';

const numberRules = {
  minRate: {},
  maxRate: { positive: true },
  seasonMax: { positive: true },
  maxUses: { min: 1, max: 1000 },
  withholdingDays: { max: 3650 },
};
type CropNumber = keyof typeof numberRules;
const cropNumbers = Object.keys(numberRules) as CropNumber[];

const perNumber = <T>(valueOf: (name: CropNumber) => T) =>
  Object.fromEntries(cropNumbers.map((name) => [name, valueOf(name)])) as Record<CropNumber, T>;

/** One crop's directions as typed. */
export type TypedCrop = Record<keyof CropLabel, string> & { key: number };

/** The label facts of a product, for the product form to show, validate and save beside its own values. */
export function useLabelFactsForm(product: LabelFacts | undefined) {
  const { t } = useTranslation();
  const format = useFormat();
  const nextKey = useRef(product?.cropLabels.length ?? 0);
  const readHours = (typed: string) => format.readNumber(typed, { max: 87_600 });
  const readCrop = (crop: TypedCrop) => perNumber((name) => format.readNumber(crop[name], numberRules[name]));

  function cropErrors(crop: TypedCrop, all: TypedCrop[]): Partial<Record<keyof CropLabel, string>> {
    const read = readCrop(crop);
    const errors: ReturnType<typeof cropErrors> = perNumber((name) => read[name].error);
    if (!crop.crop.trim()) errors.crop = t('common.required');
    else if (all.find((other) => fold(other.crop) === fold(crop.crop)) !== crop)
      errors.crop = t('audit.label.cropTwice');
    if (!Number.isInteger(read.maxUses.value ?? 0)) errors.maxUses = t('audit.label.wholeNumber');
    if ((read.minRate.value ?? 0) > (read.maxRate.value ?? Infinity)) errors.maxRate = t('audit.label.belowMinimum');
    return errors;
  }

  const form = useForm(
    {
      registrationNumber: product?.registrationNumber ?? '',
      modeOfAction: product?.modeOfAction ?? '',
      reentryHours: format.input(product?.reentryHours),
      crops: (product?.cropLabels ?? []).map((label, key): TypedCrop => ({
        key,
        crop: label.crop,
        ...perNumber((name) => format.input(label[name])),
      })),
    },
    ({ reentryHours, crops }) => ({
      reentryHours: readHours(reentryHours).error,
      crops: crops.flatMap((crop) => Object.values(cropErrors(crop, crops))).find(Boolean),
    }),
  );
  const { crops } = form.values;

  return {
    ...form,
    addCrop: (crop: string) =>
      form.set({ crops: [...crops, { key: nextKey.current++, crop, ...perNumber(() => '') }] }),
    removeCrop: (crop: TypedCrop) => form.set({ crops: crops.filter((other) => other !== crop) }),
    bindCrop(crop: TypedCrop) {
      const errors = form.submitted ? cropErrors(crop, crops) : {};
      return (name: keyof CropLabel) => ({
        value: crop[name],
        error: errors[name],
        onChange: (text: string) =>
          form.set({ crops: crops.map((other) => (other === crop ? { ...crop, [name]: text } : other)) }),
      });
    },
    read: (): LabelFacts => ({
      registrationNumber: form.values.registrationNumber.trim(),
      modeOfAction: form.values.modeOfAction.trim(),
      reentryHours: readHours(form.values.reentryHours).value,
      cropLabels: crops.map((crop) => {
        const read = readCrop(crop);
        return { crop: crop.crop.trim(), ...perNumber((name) => read[name].value) };
      }),
    }),
  };
}

export type LabelFactsForm = ReturnType<typeof useLabelFactsForm>;
