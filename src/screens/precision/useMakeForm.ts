import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newestFirst } from '../../../domain/layers/field-yield';
import { limits } from '../../../domain/limits';
import { fileStem, shapefileFor, zipOf } from '../../../domain/prescriptions/delivery';
import { tidyRate } from '../../../domain/prescriptions/doses';
import { summarise } from '../../../domain/prescriptions/totals';
import type { Field, Job } from '../../../domain/records';
import { controllerFilesTag } from '../../../domain/rules/controller-file';
import { convertRate, type RateUnit } from '../../../domain/units';
import { useTable } from '../../hooks/useFarm';
import { moveToFirstError, useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import type { Target } from './targets';
import { useSaveFile } from './useSaveFile';
import { useUsage } from './useUsage';
import { useZones } from './useZones';

export const FLAT_RATE = 'flat';

export interface MakeProps {
  job: Job;
  fields: [Field, ...Field[]];
  targets: [Target, ...Target[]];
}

/** Null stands for whatever suits the choices above it. */
const blank = {
  target: null as string | null,
  unit: null as RateUnit | null,
  layerId: null as string | null,
  measure: null as string | null,
  count: 3,
  rates: {} as Record<number, string>,
  name: null as string | null,
  reason: '',
};

export function useMakeForm({ job, fields, targets }: MakeProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { newId } = useServices();
  const prescribed = new Set(
    useTable('controllerFile')
      .tagged(controllerFilesTag(job.id))
      .map(({ fieldId }) => fieldId),
  );
  const { values, set, changed } = useForm({ ...blank, fieldId: fields.find(({ id }) => !prescribed.has(id))?.id });
  const [submitted, setSubmitted] = useState(false);
  const saveFile = useSaveFile(changed);

  const field = fields.find(({ id }) => id === values.fieldId) ?? fields[0];
  const target = targets.find(({ value }) => value === values.target) ?? targets[0];
  const unit = values.unit ?? target.unit;
  const layers = newestFirst(
    useTable('layer')
      .all()
      .filter(({ fieldId }) => fieldId === field.id),
  );
  const layer = values.layerId
    ? layers.find(({ id }) => id === values.layerId)
    : (layers.find(({ id }) => job.layerIds.includes(id)) ?? layers[0]);
  const source = useZones(field, layer, values.measure, values.count);
  const suggestedName = `${field.name} ${target.label}`.slice(0, limits.nameLength);

  const planned = convertRate(target, unit);
  const rows = (source.zones ?? []).map((zone, index) => {
    const text = values.rates[index] ?? format.input(planned && tidyRate(planned));
    return {
      ...zone,
      text,
      ...format.readNumber(text, { required: true, kind: unit.startsWith('seeds') ? 'size' : 'rate' }),
    };
  });
  const rates = rows.map(({ value }) => [value ?? 0]);
  const isComplete = rows.length > 0 && rows.every(({ error }) => !error);
  const spread = { zoneAreas: new Map(rows.map(({ areaHa }, zone) => [zone, areaHa])), areaHa: field.areaHa };
  const column = isComplete ? { name: 'RATE', unit, ...target.meters, ...summarise(rates, 0, spread) } : undefined;
  const needsReason = useUsage(job, field).isAboveLabel(column ? [column] : []);
  const lacksReason = needsReason && !values.reason.trim();
  const file = { format: 'shapefile', areaHa: field.areaHa, coverage: 1 };

  async function save() {
    setSubmitted(true);
    if (!column?.max || lacksReason) return moveToFirstError();
    const draft = {
      ...file,
      id: newId(),
      jobId: job.id,
      fieldId: field.id,
      layerId: layer?.id ?? null,
      name: values.name?.trim() || suggestedName,
      rates: [column],
      overrideReason: needsReason ? values.reason : '',
    };
    const map = { rates, boundaries: rows.map(({ boundary }) => boundary) };
    const bytes = zipOf(shapefileFor([], draft, map));
    await saveFile(draft, { name: `${fileStem(draft)}.zip`, mimeType: 'application/zip', bytes }, map);
  }

  return {
    values,
    set,
    submitted,
    field,
    target,
    unit,
    layers,
    layer,
    source,
    rows,
    column,
    file,
    needsReason,
    save,
    name: values.name ?? suggestedName,
    reasonError: submitted && lacksReason ? t('precision.reasonRequired') : undefined,
  };
}

export type MakeForm = ReturnType<typeof useMakeForm>;
