import { isSeed, labelFactsOf } from '../labels/facts';
import { limits } from '../limits';
import type { Actor } from '../permissions';
import type { Job } from '../records';
import type { SprayRecord } from '../records/spray-record';
import type { Lookup } from '../rules/types';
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

/** What an auditor would ask for that an actual does not hold. */
export function missingFacts(actual: Job, lookup: Pick<Lookup, 'find'>): RecordFact[] {
  const spray = actual.spray ?? blankSprayRecord;
  const lines = actual.lines.filter((line) => !isSeed(line));
  const missing: RecordFact[] = sprayFacts.filter(
    // Still air has no direction.
    (fact) => (spray[fact] ?? '') === '' && !(fact === 'windDirection' && spray.windSpeedKmh === 0),
  );
  if (actual.treatedAreaHa === null) missing.push('treatedAreaHa');
  if (lines.some((line) => !perHectare(line, actual.waterRateLha))) missing.push('total');
  if (lines.some((line) => !labelFactsOf(line, actual, lookup).registrationNumber)) missing.push('registrationNumber');
  return missing;
}
