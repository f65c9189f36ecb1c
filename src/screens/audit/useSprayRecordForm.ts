import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dateIn } from '../../../domain/dates';
import { isLive } from '../../../domain/jobs/chain';
import type { Job } from '../../../domain/records';
import type { SprayRecord } from '../../../domain/records/spray-record';
import { chainTag } from '../../../domain/rules/job-tags';
import { cropIn } from '../../../domain/seasons';
import { blankSprayRecord, crewOf } from '../../../domain/spray/record';
import { clockTime, endsNextDay, spanOn } from '../../../domain/spray/times';
import { useFarm, useTable } from '../../hooks/useFarm';
import { moveToFirstError } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useLookup } from './useLookup';
import { thermometer } from './wording';

interface Subject {
  /** The plan that is being recorded, or the actual that is being corrected. */
  job?: Job | undefined;
  assignments: Job['assignments'];
  appliedOn: string | null;
  seasonId: string;
  fieldIds: string[];
}

/** Times are `HH:mm` on the farm's clock, and numbers are text in the user's units. */
type Typed = Omit<SprayRecord, 'windSpeedKmh' | 'temperatureC'> & { windSpeedKmh: string; temperatureC: string };

/** What can be said of a new application before anything is typed. */
function useKnownFacts({ job, assignments, seasonId, fieldIds }: Subject) {
  const { actor } = useFarm();
  const lookup = useLookup();
  const own = useTable('operator')
    .all()
    .find((operator) => operator.userId === actor.userId);
  const fields = useTable('field').pick(fieldIds);
  const crops = [...new Set(fields.map((field) => cropIn(field, seasonId) ?? ''))];
  const unassigned = own && !assignments.some(({ operatorId }) => operatorId);
  const sibling = lookup
    .tagged('job', chainTag(job?.chainId ?? ''))
    .find((other) => isLive(other) && other.spray?.target);
  const record: SprayRecord = {
    ...blankSprayRecord,
    ...crewOf(unassigned ? [...assignments, { operatorId: own.id, assetId: null }] : assignments, actor, lookup),
    crop: crops.length === 1 ? (crops[0] ?? '') : '',
    target: sibling?.spray?.target ?? '',
  };
  return { record, mixedCrops: crops.length > 1 };
}

/** The spray record of an actual. A value that was not typed follows the rest of the form, or stays as it was stored. */
export function useSprayRecordForm(subject: Subject) {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useFarm().farm;
  const [openedAt] = useState(() => new Date());
  const [typed, setTyped] = useState<Partial<Typed>>({});
  const [submitted, setSubmitted] = useState(false);
  const known = useKnownFacts(subject);

  const actual = subject.job?.stage === 'actual' ? subject.job : undefined;
  const stored = actual?.spray ?? (actual && actual.status !== 'draft' ? blankSprayRecord : undefined);
  const base = stored ?? known.record;
  const today = dateIn(timeZone, openedAt);
  const date = subject.appliedOn ?? today;
  const degrees = thermometer(format);
  const now = clockTime(openedAt, timeZone);
  // Work that is recorded on its own day has most likely just ended.
  const justEnded = !stored && date === today && !endsNextDay(typed.startedAt ?? null, now);

  const initial: Typed = {
    ...base,
    startedAt: base.startedAt && clockTime(base.startedAt, timeZone),
    endedAt: justEnded ? now : base.endedAt && clockTime(base.endedAt, timeZone),
    windSpeedKmh: format.input(base.windSpeedKmh, 'speed'),
    temperatureC: base.temperatureC === null ? '' : format.input(Number(degrees.shown(base.temperatureC).toFixed(1))),
  };
  const values = { ...initial, ...typed };
  const touched = (...names: (keyof Typed)[]) => names.some((name) => values[name] !== initial[name]);
  const set = (change: Partial<Typed>) => setTyped((before) => ({ ...before, ...change }));

  const wind = format.readNumber(values.windSpeedKmh, { measure: 'speed', max: 300 });
  const heat = format.readNumber(values.temperatureC, { min: degrees.shown(-60), max: degrees.shown(70) });
  const errors: Partial<Record<keyof Typed, string>> = { windSpeedKmh: wind.error, temperatureC: heat.error };

  return {
    values,
    set,
    changed: touched(...(Object.keys(typed) as (keyof Typed)[])),
    correcting: !!stored,
    cropHint: known.mixedCrops ? t('audit.record.cropPerField') : undefined,
    bind: <K extends keyof Typed>(name: K) => ({
      value: values[name],
      onChange: (value: Typed[K]) => set({ [name]: value }),
      error: submitted ? errors[name] : undefined,
    }),
    validate(): boolean {
      setSubmitted(true);
      const valid = !wind.error && !heat.error;
      if (!valid) moveToFirstError();
      return valid;
    },
    read: (): SprayRecord => ({
      ...(stored && date === actual?.appliedOn && !touched('startedAt', 'endedAt')
        ? { startedAt: stored.startedAt, endedAt: stored.endedAt }
        : spanOn(date, values.startedAt, values.endedAt, timeZone)),
      crop: values.crop.trim(),
      growthStage: values.growthStage.trim(),
      target: values.target.trim(),
      applicator: values.applicator.trim(),
      licenceNumber: values.licenceNumber.trim(),
      equipment: values.equipment.trim(),
      windSpeedKmh: touched('windSpeedKmh') ? wind.value : base.windSpeedKmh,
      windDirection: values.windDirection,
      temperatureC: touched('temperatureC')
        ? heat.value === null
          ? null
          : degrees.stored(heat.value)
        : base.temperatureC,
    }),
  };
}

export type SprayRecordForm = ReturnType<typeof useSprayRecordForm>;
