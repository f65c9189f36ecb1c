import { cropLabelFor } from '../../../../domain/jobs/rate-check';
import { isSeed, labelFactsOf } from '../../../../domain/labels/facts';
import { lineTotal } from '../../../../domain/money/cost';
import type { Job } from '../../../../domain/records';
import type { JobLine } from '../../../../domain/records/job';
import type { Block, Cell } from '../../../../domain/reports/paper';
import type { Round } from '../../../../domain/reports/rounds';
import { wholeNeeded } from '../../../../domain/tank-mix/plan';
import { amountIn, type Quantity } from '../../../../domain/units';
import { joined, NOTHING, type Desk } from './desk';
import { intervalWords } from './intervals';

/** What to buy and what the labels say. There are no prices, since the sheet goes to operators and resellers. */
export function productBlocks(job: Job, rounds: Round[], crops: (string | null)[], desk: Desk): Block[] {
  const { t, format, lookup } = desk;
  const { hours, days } = intervalWords(desk);

  const usesOf = ({ id }: JobLine) =>
    rounds.flatMap((round) => round.lines.flatMap((dose) => (dose.id === id ? { round, dose } : [])));

  function total(line: JobLine): Cell {
    // A file may meter by weight what the job gives by volume, and those do not add up.
    const sums = new Map<Quantity['dimension'], number>();
    for (const { round, dose } of usesOf(line)) {
      const amount = lineTotal(dose, round.areaHa, round.waterRateLha);
      if (!amount) return t('audit.unknown');
      sums.set(amount.dimension, (sums.get(amount.dimension) ?? 0) + amount.value);
    }
    const amounts = [...sums].map(([dimension, value]) => ({ dimension, value }));
    const bags = amounts.reduce((sum, amount) => sum + (amountIn(amount, 'bags', line.product?.seedsPerBag) ?? NaN), 0);
    const toOrder = bags && job.stage !== 'actual' ? t('audit.job.bags', { count: wholeNeeded(bags) }) : '';
    return [amounts.map(format.quantity).join(' + ') || NOTHING, toOrder];
  }
  /** Each field's rate, where a file gives any of them another than the job's. */
  function byField(line: JobLine): string | undefined {
    const uses = usesOf(line).map(({ round, dose }) => {
      const varies = dose.rate !== line.rate || dose.unit !== line.unit || round.injected.includes(line.productId);
      const rate = varies ? t('audit.job.average', { rate: format.rate(dose) }) : format.rate(dose);
      return { varies, text: `${round.fieldNames.join(', ')}: ${rate}` };
    });
    return uses.some(({ varies }) => varies) ? joined(uses.map(({ text }) => text)) : undefined;
  }
  function withholding(line: JobLine, saved: number | null): Cell {
    if (crops.length < 2) return days(saved);
    const product = lookup.find('product', line.productId);
    const periods = crops.map((crop) => days((product && cropLabelFor(product, crop)?.withholdingDays) ?? null));
    if (new Set(periods).size === 1) return periods.slice(0, 1);
    return ['', ...crops.map((crop, index) => `${crop ?? NOTHING}: ${periods[index]}`)];
  }

  const rows = job.lines.map((line) => {
    const facts = labelFactsOf(line, job, lookup);
    const identity = joined([
      facts.activeIngredient,
      facts.registrationNumber && t('audit.job.registered', { number: facts.registrationNumber }),
      facts.modeOfAction,
    ]);
    const waits = isSeed(line)
      ? [NOTHING, NOTHING]
      : [hours(facts.reentryHours), withholding(line, facts.withholdingDays)];
    const note = byField(line);
    const rate = note ? t('audit.job.byField') : format.rate(line);
    return { cells: [[facts.name, identity], rate, total(line), ...waits], note };
  });
  const columns = [
    { title: t('audit.paper.product'), width: 4.2 },
    { title: t('audit.paper.rate'), width: 2, numeric: true },
    { title: t('audit.facts.total'), width: 2.4, numeric: true },
    { title: t('audit.job.reentry'), width: 1.7, numeric: true },
    { title: t('audit.job.withholding'), width: 2.1, numeric: true },
  ];
  return rows.length
    ? [
        { kind: 'heading', text: t('audit.facts.lines') },
        { kind: 'table', columns, rows },
      ]
    : [];
}
