import { actualsOn, isPlan, openFieldIds, remainingAreaHa } from '../jobs/chain';
import { sumBy } from '../lists';
import type { Field, Job, Product } from '../records';
import { convertRate } from '../units';

/** How much of a product the most-treated ground of a field gets, in the product's unit. */
export interface SeasonUse {
  uses: number;
  total: number;
  /** False when a rate cannot be put in the product's unit, so the total is only a lower bound. */
  complete: boolean;
}

/** One job's cover of a field. */
interface Part {
  job: Job;
  areaHa: number;
}

/** Overlaps and headlands make the parts of one pass add up to a little more than the field. */
const OVERLAP = 1.1;
const SAME_PASS_MS = 3 * 24 * 3_600_000;

const continues = (earlier: Job, later: Job) =>
  earlier.moreToDo || Date.parse(later.appliedOn ?? '') - Date.parse(earlier.appliedOn ?? '') <= SAME_PASS_MS;

const fitTogether = (a: number, b: number, { areaHa }: Field) => Math.max(a, b) < areaHa && a + b <= areaHa * OVERLAP;

/** Parts make one pass over a field while each carries on from the last and they fit side by side. */
function passesOf(parts: Part[], field: Field): Job[][] {
  const passes: { jobs: Job[]; last: Job; areaHa: number }[] = [];
  for (const { job, areaHa } of parts) {
    const open = passes.at(-1);
    if (open && continues(open.last, job) && fitTogether(open.areaHa, areaHa, field)) {
      open.jobs.push(job);
      open.last = job;
      open.areaHa += areaHa;
    } else passes.push({ jobs: [job], last: job, areaHa });
  }
  return passes.map((pass) => pass.jobs);
}

/** The plan by which a chain still has work to do on a field. A work order stands in for its recommendation. */
function planStillOpen(chain: readonly Job[], fieldId: string): Job | undefined {
  const onField = chain.filter((job) => job.fieldIds.includes(fieldId)).map((job) => ({ ...job, fieldIds: [fieldId] }));
  return onField.find((job) => isPlan(job) && openFieldIds(job, onField).length);
}

function partsOf(chain: readonly Job[], field: Field, withPlanned: boolean): Part[] {
  const applied = actualsOn(chain, field.id)
    .sort((a, b) => (a.appliedOn ?? '').localeCompare(b.appliedOn ?? '') || Number(b.moreToDo) - Number(a.moreToDo))
    .map((job) => ({ job, areaHa: job.treatedAreaHa ?? field.areaHa }));
  const plan = withPlanned ? planStillOpen(chain, field.id) : undefined;
  return plan ? [...applied, { job: plan, areaHa: remainingAreaHa(chain, field) }] : applied;
}

export interface UseScope {
  field: Field;
  product: Product;
  seasonId: string;
}

/** Adds up the passes over a field, each at its highest rate. */
export function seasonUse(
  chains: readonly (readonly Job[])[],
  { field, product, seasonId }: UseScope,
  withPlanned: boolean,
): SeasonUse {
  const linesOf = (job: Job) => job.lines.filter((line) => line.productId === product.id);
  // Actuals that follow no plan are each a chain of one, yet one of them may finish what another began.
  const unplanned = (chain: readonly Job[]) => chain.every((job) => job.stage === 'actual' && job.chainId === job.id);
  const passes = [chains.filter(unplanned).flat(), ...chains.filter((chain) => !unplanned(chain))].flatMap((chain) =>
    passesOf(
      partsOf(chain, field, withPlanned).filter(({ job }) => job.seasonId === seasonId && linesOf(job).length),
      field,
    ),
  );

  let complete = true;
  const rateOf = (job: Job) =>
    linesOf(job).reduce((sum, line) => {
      const rate = convertRate(line, product.unit, {
        waterRateLha: job.waterRateLha,
        seedsPerBag: product.seedsPerBag,
      });
      if (rate === null) complete = false;
      return sum + (rate ?? 0);
    }, 0);
  const total = sumBy(passes, (pass) => Math.max(...pass.map(rateOf)));
  return { uses: passes.length, total, complete };
}
