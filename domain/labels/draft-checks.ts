import { isPlan, remainingAreaHa } from '../jobs/chain';
import { checkLine } from '../jobs/rate-check';
import type { Job } from '../records';
import type { RateCheck, Stage } from '../records/job';
import { chainTag } from '../rules/job-tags';
import type { Lookup } from '../rules/types';
import type { Rate } from '../units';
import {
  breachesIn,
  checkLimit,
  hasLimits,
  inheritedReason,
  labelScopes,
  type LabelScope,
  type LimitCheck,
} from './limits';
import { repeatedTreatment, type Treatment } from './rotation';

/** A job as far as it has been typed. */
export interface JobDraft {
  id?: string | undefined;
  parentJobId?: string | null | undefined;
  stage: Stage;
  seasonId: string;
  fieldIds: string[];
  lines: (Rate & { productId: string })[];
  waterRateLha: number | null;
  /** When it is due, or was applied. */
  date?: string | null | undefined;
  /** For an actual, how much of each field it covers. */
  parts?: Record<string, Pick<Job, 'treatedAreaHa' | 'moreToDo'>> | undefined;
}

/** Everything that the label says about one product on one field. */
export interface LabelCheck extends LabelScope {
  rate: RateCheck;
  /** Undefined when the label has no seasonal limit on record for the crop. */
  limits: LimitCheck | undefined;
  repeats: ReturnType<typeof repeatedTreatment>;
}

/** Checks a job while it is being written, by the same rules that will judge it when it is saved. */
export function checkDraft(draft: JobDraft, lookup: Lookup, treatments: Map<string, Treatment[]>, today: string) {
  const { id = 'new', stage, seasonId, fieldIds, lines, waterRateLha } = draft;
  const stored = lookup.find('job', id);
  const parent = lookup.find('job', draft.parentJobId ?? stored?.parentJobId ?? '');
  const chainId = parent && isPlan(parent) ? (parent.chainId ?? parent.id) : id;
  const date = draft.date ?? today;
  // An actual that carries out a plan was weighed against other plans when it was planned.
  const withPlanned = stage !== 'actual' || chainId === id;
  const restOfChain = lookup.tagged('job', chainTag(chainId)).filter((other) => other.id !== id);

  function asJob({ field }: LabelScope) {
    const plan = { id, chainId, stage, status: 'todo', seasonId, fieldIds, lines, waterRateLha };
    if (stage !== 'actual') return plan as Job;
    const part = draft.parts?.[field.id];
    const treatedAreaHa = part?.treatedAreaHa ?? remainingAreaHa(restOfChain, field);
    return {
      ...plan,
      status: 'done',
      fieldIds: [field.id],
      appliedOn: date,
      treatedAreaHa,
      moreToDo: !!part?.moreToDo,
    } as Job;
  }

  const checks = (stage === 'observation' ? [] : labelScopes(draft, lookup)).map((scope): LabelCheck => {
    const rates = lines
      .filter((line) => line.productId === scope.product.id)
      .map((line) => checkLine(line, draft, scope.product, [scope.crop]));
    const earlier = (treatments.get(scope.field.id) ?? []).filter(
      (other) => other.job.chainId !== chainId && other.date <= date,
    );
    return {
      ...scope,
      rate: rates.includes('above') ? 'above' : (rates.find((rate) => rate !== 'ok') ?? 'ok'),
      limits: hasLimits(scope) ? checkLimit(asJob(scope), scope, lookup, withPlanned) : undefined,
      repeats: repeatedTreatment(scope.product.modeOfAction, earlier),
    };
  });
  const breaches = breachesIn(
    checks.flatMap((check) => check.limits ?? []),
    [stored, parent],
  );
  return { checks, withPlanned, overLimit: breaches.length > 0, plannedReason: inheritedReason(breaches, parent) };
}
