import { groupByChain, isLive, isPlan, openFieldIds } from '../jobs/chain';
import type { Job } from '../records';
import { fold } from '../search';

/** Herbicide group 3 and fungicide group 3 are unrelated. `kind` is h, f or i where the text says which. */
interface Group {
  kind: string;
  code: string;
}

const KIND_WORD = /\b(?:([hfi])rac|(h)erbicid\w*|(f)ungicid\w*|(i)nsec?ticid\w*)/;

/** Reads groups as people write them: "9", "Group 9", "H9", "FRAC 3 + 11", "3/11 fungicide". */
function groupsIn(text: string): Group[] {
  const folded = fold(text);
  let kind = KIND_WORD.exec(folded)?.slice(1).find(Boolean) ?? '';
  const words = folded
    .replace(new RegExp(KIND_WORD, 'g'), ' ')
    .replace(/\b(groups?|grupos?|wssa|and)\b/g, ' ')
    .replace(/(\d) [ey] (?=\d)/g, '$1 ')
    .replace(/\b([hfi])[ -](?=\d)/g, '$1');
  return (words.match(/[a-z0-9]+/g) ?? []).map((word) => {
    const prefixed = /^([hfi])(\d.*)$/.exec(word);
    kind = prefixed?.[1] ?? kind;
    return { kind, code: prefixed?.[2] ?? word };
  });
}

const comparable = (a: Group, b: Group) => !a.kind || !b.kind || a.kind === b.kind;

/** A job that has put, or will put, products with a known group on a field. */
export interface Treatment {
  job: Job;
  date: string;
}

/** Each field's treatments, applied and planned, latest first. A plan that is undated or overdue counts as today's. */
export function treatmentsByField(jobs: readonly Job[], today: string): Map<string, Treatment[]> {
  const chains = groupByChain(jobs);
  const byField = new Map<string, Treatment[]>();
  for (const job of jobs) {
    if (!isLive(job) || !job.lines.some((line) => line.product?.modeOfAction)) continue;
    const date = isPlan(job) ? (job.dueDate && job.dueDate > today ? job.dueDate : today) : job.appliedOn;
    if (!date) continue;
    for (const fieldId of isPlan(job) ? openFieldIds(job, chains.get(job.chainId ?? job.id) ?? []) : job.fieldIds) {
      if (!byField.has(fieldId)) byField.set(fieldId, []);
      byField.get(fieldId)?.push({ job, date });
    }
  }
  const order = ({ date, job }: Treatment) => date + job.createdAt;
  for (const treatments of byField.values()) treatments.sort((a, b) => (order(a) < order(b) ? 1 : -1));
  return byField;
}

/** The treatment just before, if it shares a group. A fungicide between two herbicides does not break their run. */
export function repeatedTreatment(modeOfAction: string, earlier: readonly Treatment[]) {
  for (const group of groupsIn(modeOfAction)) {
    const lineWith = ({ job }: Treatment, test: (other: Group) => boolean) =>
      job.lines.find((line) =>
        groupsIn(line.product?.modeOfAction ?? '').some((other) => comparable(group, other) && test(other)),
      );
    const previous = earlier.find((treatment) => lineWith(treatment, () => true));
    const line = previous && lineWith(previous, (other) => other.code === group.code);
    if (previous && line) return { ...previous, productName: line.product?.name ?? '' };
  }
  return undefined;
}
