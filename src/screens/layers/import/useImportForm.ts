import { useTranslation } from 'react-i18next';
import type { LayerChoice, LayerPreview } from '../../../../domain/layers/import';
import type { YieldUnit } from '../../../../domain/layers/yield-units';
import { bushelOf } from '../../../../domain/money/yield';
import type { LayerKind } from '../../../../domain/records/layer';
import { cropIn } from '../../../../domain/seasons';
import { useSeason, useTable, useToday } from '../../../hooks/useFarm';
import { useForm } from '../../../hooks/useForm';
import { seasonIdOn, type LayerLabel } from '../LayerLabelFields';

interface Values extends LayerLabel {
  kind: LayerKind;
  column: string | null;
  yieldUnit: YieldUnit | null;
  soilUnit: string;
  wet: boolean;
  crop: string;
  fieldIds: string[];
}

/** A field with points this sparse beside the densest was only driven through. */
const STRAY_DENSITY = 0.03;

export function useImportForm(preview: LayerPreview) {
  const { t } = useTranslation();
  const fields = useTable('field');
  const { seasons } = useSeason();
  const today = useToday();
  const { suggested } = preview;
  const fileDate = suggested.capturedOn && suggested.capturedOn <= today ? suggested.capturedOn : null;

  function readingOf(name: string | null) {
    const column = preview.columns.find((each) => each.name === name);
    return {
      column: name,
      yieldUnit: column?.asYield.unit ?? null,
      soilUnit: column?.unit ?? '',
      wet: !!column?.asYield.wet,
    };
  }

  const densities = preview.fields.map(
    ({ fieldId, pointCount }) => pointCount / (fields.get(fieldId)?.areaHa ?? Infinity),
  );
  const least = suggested.kind === 'yield' ? Math.max(...densities) * STRAY_DENSITY : 0;
  const fieldIds = preview.fields.filter((_, index) => (densities[index] ?? 0) > least).map(({ fieldId }) => fieldId);

  const lacksGrain = ({ crop, seasonId, fieldIds: ids }: Values) =>
    fields.pick(ids).some((field) => !bushelOf(crop.trim() || (seasonId && cropIn(field, seasonId))));

  const form = useForm<Values>(
    {
      kind: suggested.kind,
      ...readingOf(suggested.column),
      // Fields may differ in crop, and the file's first row speaks only for one.
      crop: (fieldIds.length === 1 && suggested.crop) || '',
      fieldIds,
      name: '',
      capturedOn: fileDate ?? today,
      seasonId: seasonIdOn(seasons, fileDate ?? today),
    },
    (values) => ({
      column: !values.column && t('layers.chooseColumn'),
      yieldUnit: values.kind === 'yield' && !values.yieldUnit && t('layers.chooseUnit'),
      crop: values.kind === 'yield' && values.yieldUnit === 'bu/ac' && lacksGrain(values) && t('layers.needsGrain'),
      fieldIds: !values.fieldIds.length && t('layers.chooseField'),
      capturedOn: !values.capturedOn && t('common.required'),
    }),
  );

  /** Undefined, with the errors shown, if the form is not complete. */
  function toChoice(): LayerChoice | undefined {
    const { kind, column, yieldUnit, soilUnit, wet, crop, seasonId, fieldIds: ids } = form.values;
    if (!form.validate() || !column) return undefined;
    const unit = (kind === 'yield' ? yieldUnit : soilUnit.trim()) ?? undefined;
    return { kind, column, unit, wet, crop, seasonId: seasonId ?? undefined, fieldIds: ids };
  }

  return { ...form, fileDate, toChoice, chooseColumn: (name: string) => form.set(readingOf(name)) };
}

export type ImportForm = ReturnType<typeof useImportForm>;
