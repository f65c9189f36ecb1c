import { finishedFieldIds, remainingAreaHa } from '../jobs/chain';
import type { Asset, Field, Job } from '../records';
import { chainTag } from '../rules/job-tags';
import type { Lookup } from '../rules/types';
import { byName } from '../search';
import { cropIn } from '../seasons';

export interface Ground {
  field: Field;
  crop: string | null;
  /** The area that the sheet's totals are for. Zero on a field that is finished while others are not. */
  areaHa: number;
}

/** A job's fields. While a plan is under way only what is left counts, so nobody mixes or orders for finished ground. */
export function groundOf(job: Job, { find, tagged }: Lookup): Ground[] {
  const chain = job.status === 'todo' ? tagged('job', chainTag(job.chainId ?? job.id)) : [];
  const finished = finishedFieldIds(chain);
  return job.fieldIds
    .flatMap((id) => find('field', id) ?? [])
    .sort(byName)
    .map((field) => ({
      field,
      crop: job.spray?.crop || cropIn(field, job.seasonId),
      areaHa: finished.has(field.id) ? 0 : (job.treatedAreaHa ?? remainingAreaHa(chain, field)),
    }));
}

/** The tanks to work out loads for: those of the job's own equipment, or else of the farm's only sprayer. */
export function tanksFor(job: Job, assets: readonly Asset[]): { name: string; tankL: number }[] {
  const sprayers = assets.filter((asset) => asset.kind === 'sprayer');
  const assigned = assets.filter((asset) => job.assignments.some(({ assetId }) => assetId === asset.id));
  return (assigned.length || sprayers.length > 1 ? assigned : sprayers).flatMap(({ name, tankSizeL }) =>
    tankSizeL ? { name, tankL: tankSizeL } : [],
  );
}
