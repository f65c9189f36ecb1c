import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPlan } from '../../../../domain/jobs/chain';
import { seasonForNewJob } from '../../../../domain/jobs/season';
import { limits } from '../../../../domain/limits';
import type { Job } from '../../../../domain/records';
import { stages } from '../../../../domain/records/job';
import { abilityToWrite } from '../../../../domain/rules/job';
import { cropIn } from '../../../../domain/seasons';
import { isConcentration } from '../../../../domain/units';
import { useFarm, useSeason, useTable, useToday } from '../../../hooks/useFarm';
import { moveToFirstError, useForm } from '../../../hooks/useForm';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../hooks/useServices';
import { chainOf } from '../chainOf';
import { readCoverage, readEntry, readLines } from './reading';
import { valuesOf, withTemplate, type FormTools, type JobSource, type JobValues } from './values';

/** A draft has only to be readable. What is submitted must also be complete. */
export type Intent = 'draft' | 'submit';

function useTools(parent: Job | undefined): FormTools {
  const { can } = useFarm();
  const later = stages.slice(parent ? stages.indexOf(parent.stage) + 1 : 0);
  return {
    stages: later.filter((stage) => can(abilityToWrite[stage])),
    format: useFormat(),
    products: useTable('product'),
    newId: useServices().newId,
  };
}

/** A job as it is typed, what that comes to, and what is wrong with it. */
export function useJobForm(source: JobSource, resumed: JobValues | undefined) {
  const { t } = useTranslation();
  const today = useToday();
  const { season: viewed, seasons } = useSeason();
  const jobs = useTable('job');
  const fields = useTable('field');
  const template = useTable('template').get(source.templateId);
  const parent = jobs.get(source.parentJobId);
  const tools = useTools(parent);
  const { format } = tools;
  const [initial] = useState(() => {
    const blank = valuesOf(tools, source, today);
    return resumed ?? (template ? withTemplate(tools, blank, template) : blank);
  });
  const { values, set, changed } = useForm(initial);
  const [tried, setTried] = useState<Intent>();

  const isActual = values.stage === 'actual';
  const submitted = !!source.id && source.status !== 'draft';
  // An actual that the server turned down was never on the record, so mending it corrects nothing.
  const turnedDown = jobs.syncState(values.id) === 'failed' && !jobs.server.byId.has(values.id);
  const recorded = submitted && isActual && !turnedDown;
  const date = isActual ? values.appliedOn : values.dueDate;
  const seasonId = values.seasonId ?? seasonForNewJob(date, today, seasons, viewed)?.id ?? '';
  const chain = useMemo(
    () => (parent && isPlan(parent) ? chainOf(jobs, parent).filter((job) => job.id !== values.id) : []),
    [jobs, parent, values.id],
  );

  const parts = values.fieldIds.map((id) => {
    const field = fields.get(id);
    const coverage = isActual ? readCoverage(format, field, chain, values.coverage[id]) : undefined;
    return { id, field, coverage, areaHa: (coverage ? coverage.treatedAreaHa : field?.areaHa) ?? 0 };
  });
  const crops = [...new Set(parts.map(({ field }) => (field ? cropIn(field, seasonId) : null)))];
  const water = readEntry(values.water, (text) =>
    format.readNumber(text, { measure: 'waterRate', kind: 'size', positive: true }),
  );
  const lines = readLines(tools, { lines: values.lines, waterRateLha: water.value, crops, recorded });

  function errorsFor(intent: Intent) {
    const whole = intent === 'submit';
    const when = (wrong: boolean, message: string) => (wrong ? message : undefined);
    const lacksWater = water.value === null && values.lines.some((line) => isConcentration(line.unit));
    const saysNothing = !values.lines.length && !values.photoKeys.length && !(values.title + values.notes).trim();
    const limit = limits.textLength;
    return {
      fields: when(whole && !parts.length && values.stage !== 'observation', t('jobs.errors.fields')),
      water: water.error ?? when(whole && lacksWater, t('jobs.errors.water')),
      date: when(whole && isActual && (!date || date > today), t('jobs.errors.future')),
      season: when(!seasonId, t('jobs.errors.season')),
      title: when(whole && saysNothing && !parent && !submitted, t('jobs.errors.blank')),
      notes: when(values.notes.length > limit, t('jobs.errors.long', { limit: format.number(limit) })),
      correction: when(whole && recorded && !values.correctionReason.trim(), t('jobs.errors.correction')),
    };
  }

  function validate(intent: Intent): boolean {
    setTried(intent);
    const wrong =
      Object.values(errorsFor(intent)).some(Boolean) ||
      parts.some(({ coverage }) => coverage?.error) ||
      lines.some((line) => line.rateError || line.priceError || (intent === 'submit' && line.lacksReason));
    if (wrong) moveToFirstError();
    return !wrong;
  }

  const errors: Partial<ReturnType<typeof errorsFor>> = tried ? errorsFor(tried) : {};
  const areaHa = parts.reduce((sum, part) => sum + part.areaHa, 0);
  const mix = { lines: lines.flatMap(({ line }) => line ?? []), waterRateLha: water.value };
  const standing = { isActual, submitted, recorded, parent };
  const reading = { date, seasonId, parts, areaHa, crops, lines, mix };
  return { ...standing, ...reading, tools, values, set, changed, tried, errors, validate };
}

export type JobFormState = ReturnType<typeof useJobForm>;
