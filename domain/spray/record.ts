import { isSeed, labelFactsOf } from '../labels/facts';
import { limits } from '../limits';
import type { Actor } from '../permissions';
import type { Job } from '../records';
import type { JobLine } from '../records/job';
import type { SprayRecord } from '../records/spray-record';
import type { Lookup } from '../rules/types';
import { goesInTank } from '../tank-mix/plan';
import { perHectare } from '../units';

export const blankSprayRecord: SprayRecord = {
  startedAt: null,
  endedAt: null,
  crop: '',
  growthStage: '',
  target: '',
  applicator: '',
  licenceNumber: '',
  equipment: '',
  windSpeedKmh: null,
  windDirection: null,
  temperatureC: null,
};

const listed = (texts: string[]) => [...new Set(texts)].filter(Boolean).join(', ').slice(0, limits.nameLength);

/** Who applied a job and with what, as far as its assignments tell. Staff who record unassigned work did it themselves. */
export function crewOf(assignments: Job['assignments'], actor: Actor, { find }: Pick<Lookup, 'find'>) {
  const assigned = assignments.flatMap(({ operatorId }) => find('operator', operatorId ?? '') ?? []);
  const own = assigned.filter((operator) => operator.userId === actor.userId);
  const operators = own.length ? own : assigned;
  return {
    applicator: listed(operators.map(({ name }) => name)) || (actor.role === 'staff' ? actor.name : ''),
    licenceNumber: listed(operators.map(({ licenceNumber }) => licenceNumber)),
    equipment: listed(assignments.map(({ assetId }) => find('asset', assetId ?? '')?.name ?? '')),
  };
}

/** Sowing, and work with no products, need no spray record. */
export const isApplication = (job: Pick<Job, 'stage' | 'lines'>) =>
  job.stage === 'actual' && job.lines.some((line) => !isSeed(line));

export type RecordFact = keyof SprayRecord | 'treatedAreaHa' | 'total' | 'registrationNumber';

export const sprayFacts = Object.keys(blankSprayRecord) as (keyof SprayRecord)[];

/** Fertiliser is spread, and has no label. Whatever is sprayed or registered needs the full record. */
function needsFullRecord(line: JobLine, actual: Job, lookup: Pick<Lookup, 'find'>) {
  if (isSeed(line)) return false;
  const { registrationNumber, modeOfAction } = labelFactsOf(line, actual, lookup);
  return !!(registrationNumber || modeOfAction) || goesInTank(line, lookup.find('product', line.productId));
}

/** What an auditor would ask for that an actual does not hold. Null for work that needs no spray record. */
export function missingFacts(actual: Job, lookup: Pick<Lookup, 'find'>): RecordFact[] | null {
  const spray = actual.spray ?? blankSprayRecord;
  const lines = actual.lines.filter((line) => needsFullRecord(line, actual, lookup));
  if (!lines.length || actual.status === 'cancelled') return null;
  const missing: RecordFact[] = sprayFacts.filter(
    // Still air has no direction.
    (fact) => (spray[fact] ?? '') === '' && !(fact === 'windDirection' && spray.windSpeedKmh === 0),
  );
  if (actual.treatedAreaHa === null) missing.push('treatedAreaHa');
  if (lines.some((line) => !perHectare(line, actual.waterRateLha))) missing.push('total');
  if (lines.some((line) => !labelFactsOf(line, actual, lookup).registrationNumber)) missing.push('registrationNumber');
  return missing;
}
