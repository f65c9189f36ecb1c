import { limits } from '../../../domain/limits';
import type { Payload } from '../../../domain/records';
import { useTranslation } from 'react-i18next';
import { useTable } from '../../hooks/useFarm';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { readLines, type TypedLine } from './ProductLines';

export function useTemplateForm(start: Payload<'template'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const products = useTable('product');

  // A value that is shown rounded, or in other units, is saved as it was unless it is retyped.
  const shownWater = format.input(start.waterRateLha, 'waterRate');
  const readWater = (typed: string) =>
    typed === shownWater
      ? { value: start.waterRateLha, error: undefined }
      : format.readNumber(typed, { kind: 'size', positive: true, measure: 'waterRate' });

  const form = useForm(
    {
      name: start.name,
      stage: start.stage,
      notes: start.notes,
      sharedWithOrg: start.sharedWithOrg,
      water: shownWater,
      lines: start.lines.map(({ productId, productName, rate, unit }, key): TypedLine => {
        const name = products.get(productId)?.name ?? productName;
        return { key, productId, name, seedsPerBag: null, rate: format.input(rate), unit };
      }),
    },
    ({ name, water, lines, notes }) => ({
      name: !name.trim() && t('common.required'),
      water: readWater(water).error,
      lines: readLines(format, lines).length < lines.length && t('common.number.invalid'),
      notes: notes.length > limits.textLength && t('catalogue.tooLong', { limit: format.number(limits.textLength) }),
    }),
  );
  const { water, lines, name, ...rest } = form.values;
  const waterRateLha = readWater(water).value;

  function read(): Payload<'template'> | null {
    if (!form.validate()) return null;
    return {
      ...rest,
      name: name.trim(),
      waterRateLha,
      lines: readLines(format, lines).map((line) => {
        const { productId, rate, unit } = line;
        return { productId, rate, unit, productName: line.name };
      }),
    };
  }
  return { ...form, waterRateLha, read };
}
