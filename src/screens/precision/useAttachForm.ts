import { useMemo, useState } from 'react';
import { extentOf, overlaps } from '../../../domain/geometry/boundary';
import { limits } from '../../../domain/limits';
import { boundsOfZones, type PrescriptionPreview, type RateMap } from '../../../domain/prescriptions/rate-map';
import { spreadOver, summarise } from '../../../domain/prescriptions/totals';
import type { Field, Job } from '../../../domain/records';
import type { RateUnit } from '../../../domain/units';
import { moveToFirstError, useForm } from '../../hooks/useForm';
import type { LocalFile } from '../../services/device';
import { unitsLike, type Target } from './targets';
import { useSaveFile } from './useSaveFile';
import { useUsage } from './useUsage';

export interface PickedFile {
  file: LocalFile;
  /** Null if its rates cannot be read. */
  preview: PrescriptionPreview | null;
}

export interface AttachProps {
  job: Job;
  fields: [Field, ...Field[]];
  picked: PickedFile;
}

type Column = PrescriptionPreview['rates'][number];

/** The task and the field that lie most on top of each other. */
function bestMatch(preview: PrescriptionPreview | null, fields: Field[]) {
  let best = { task: 0, fieldId: '', coverage: 0 };
  preview?.tasks.forEach(({ map }, task) => {
    const bounds = boundsOfZones(map);
    for (const field of fields.filter(({ boundary }) => overlaps(bounds, extentOf(boundary)))) {
      const { coverage } = spreadOver(map, field);
      if (coverage > best.coverage) best = { task, fieldId: field.id, coverage };
    }
  });
  return { task: best.task, fieldId: best.fieldId };
}

const suits = ({ unit }: Column, target: Target) => !!unit && unitsLike(target.unit).includes(unit);

/** Only a column that states its unit, and suits just one thing in the job, is matched without asking. */
function obviousTarget(column: Column, columns: Column[], targets: Target[]) {
  const [target, ...others] = targets.filter((candidate) => suits(column, candidate));
  const isOnlyMatch = target && !others.length && columns.filter((other) => suits(other, target)).length === 1;
  return isOnlyMatch ? target.value : undefined;
}

/** A task with one rate and no ground of its own applies to the whole field. */
const placed = (map: RateMap, { boundary }: Field): RateMap =>
  'boundaries' in map && !map.boundaries.length ? { ...map, boundaries: [boundary] } : map;

export function useAttachForm({ job, fields, picked: { file, preview } }: AttachProps, targets: Target[]) {
  const fileName = file.name.slice(-limits.nameLength);
  const [match] = useState(() => bestMatch(preview, fields));
  const { values, set } = useForm({
    ...match,
    name: fileName.replace(/\.\w+$/, ''),
    uses: {} as Record<number, { target: string; unit?: RateUnit }>,
    reason: '',
  });
  const [submitted, setSubmitted] = useState(false);
  const saveFile = useSaveFile(true);

  const field = fields.find(({ id }) => id === values.fieldId) ?? fields[0];
  const task = preview?.tasks[values.task];
  const read = useMemo(() => {
    const map = task && placed(task.map, field);
    return map && { map, spread: spreadOver(map, field) };
  }, [task, field]);

  const found = preview?.rates.filter((rate) => rate.task === values.task) ?? [];
  const columns = found.map((column) => {
    const use = values.uses[column.column];
    const chosen = use?.target ?? obviousTarget(column, found, targets);
    return {
      ...column,
      statesUnit: !!column.unit,
      unit: column.unit ?? use?.unit ?? null,
      target: targets.find(({ value }) => value === chosen),
      options: targets.filter((target) => target.meters.productId || !column.unit || suits(column, target)),
    };
  });
  const used = columns.flatMap(({ name, unit, target, column: index }) =>
    read && unit && target
      ? { index, rate: { name, unit, ...target.meters, ...summarise(read.map.rates, index, read.spread) } }
      : [],
  );
  const rates = used.map(({ rate }) => rate);
  const needsReason = useUsage(job, field).isAboveLabel(rates);
  const metered = rates.flatMap(({ productId, mixedProductIds }) => productId ?? mixedProductIds);
  const lacks = {
    product: !!read && targets.length > 0 && !columns.some(({ target }) => target),
    ownProducts: new Set(metered).size < metered.length,
    unit: columns.some(({ target, unit }) => target && !unit),
    reason: needsReason && !values.reason.trim(),
  };
  const facts = {
    format: preview?.format ?? /\.(\w+)$/.exec(fileName)?.[1]?.toLowerCase() ?? 'other',
    areaHa: read?.spread.areaHa ?? null,
    coverage: read?.spread.coverage ?? null,
  };

  async function save() {
    setSubmitted(true);
    if (Object.values(lacks).some(Boolean)) return moveToFirstError();
    const draft = { ...facts, jobId: job.id, fieldId: field.id, name: values.name.trim() || fileName, fileName, rates };
    const kept = read?.map.rates.map((zone) => used.map(({ index }) => zone[index] ?? 0));
    const map = read && kept && used.length ? { ...read.map, rates: kept } : undefined;
    await saveFile({ ...draft, overrideReason: needsReason ? values.reason : '' }, file, map);
  }

  return {
    values,
    set,
    field,
    map: read?.map,
    columns,
    used,
    facts,
    needsReason,
    save,
    lacks: submitted ? lacks : undefined,
  };
}
