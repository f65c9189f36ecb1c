import { cropLabelFor } from '../../../../domain/jobs/rate-check';
import { isSeed, labelFactsOf } from '../../../../domain/labels/facts';
import { lineTotal } from '../../../../domain/money/cost';
import type { Asset, Job } from '../../../../domain/records';
import type { JobLine } from '../../../../domain/records/job';
import { tanksFor } from '../../../../domain/reports/job-sheet';
import type { Block, Cell } from '../../../../domain/reports/paper';
import { goesInTank, planTanks, wholeNeeded } from '../../../../domain/tank-mix/plan';
import { amountIn, LITRES_PER_GALLON } from '../../../../domain/units';
import { joined, NOTHING, type Desk } from './desk';
import { intervalWords } from './intervals';

/** What to buy and what the labels say. There are no prices, since the sheet goes to operators and resellers. */
export function productBlocks(job: Job, areaHa: number, crops: (string | null)[], desk: Desk): Block[] {
  const { t, format, lookup } = desk;
  const { hours, days } = intervalWords(desk);

  function total(line: JobLine): Cell {
    const amount = lineTotal(line, areaHa, job.waterRateLha);
    if (!amount) return t('audit.unknown');
    const bags = amountIn(amount, 'bags', line.product?.seedsPerBag);
    const toOrder = bags && job.stage !== 'actual' ? t('audit.job.bags', { count: wholeNeeded(bags) }) : '';
    return [format.quantity(amount), toOrder];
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
    return { cells: [[facts.name, identity], format.rate(line), total(line), ...waits] };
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

/** Where no tank is known, loads are given for a round size that is easy to scale. */
const ROUND_TANK_L = { metric: 1000, imperial: 100 * LITRES_PER_GALLON };

export function tankBlocks(job: Job, areaHa: number, assets: readonly Asset[], { t, format, lookup }: Desk): Block[] {
  const lines = job.lines.filter((line) => goesInTank(line, lookup.find('product', line.productId)));
  const { waterRateLha } = job;
  if (!lines.length) return [];
  const text = t('audit.job.tankLoads');
  if (!waterRateLha) return [{ kind: 'heading', text, hint: t('audit.job.noWater') }];

  const known = tanksFor(job, assets);
  const tanks = known.length ? known : [{ name: t('audit.job.noTank'), tankL: ROUND_TANK_L[format.unitSystem] }];
  return tanks.flatMap(({ name, tankL }): Block[] => {
    const plan = planTanks({ tankL, waterRateLha, areaHa, lines });
    if (!plan) return [];
    const loads = [
      ...(plan.fullTanks ? [{ ...plan.full, title: t('audit.job.fullTank', { tanks: plan.fullTanks }) }] : []),
      ...(plan.tanks > plan.fullTanks ? [{ ...plan.last, title: t('audit.job.partTank') }] : []),
      { ...plan.total, title: t('audit.paper.total') },
    ];
    const products = lines.map((line, index) => ({
      cells: [line.product?.name ?? '', ...loads.flatMap((load) => load.products[index] ?? []).map(format.quantity)],
    }));
    const warnings: Block[] = plan.overfilled ? [{ kind: 'notice', title: t('audit.job.overfilled'), text: '' }] : [];
    return [
      {
        kind: 'heading',
        text,
        hint: joined([name, t('audit.job.tanks', { count: plan.tanks, size: format.measure('volume', tankL) })]),
      },
      ...warnings,
      {
        kind: 'table',
        columns: [
          { title: t('audit.job.intoTank'), width: 2 },
          ...loads.map(({ title }) => ({ title, width: 1, numeric: true })),
        ],
        rows: [
          ...products,
          {
            total: true,
            cells: [t('audit.job.fillTo'), ...loads.map((load) => format.measure('volume', load.mixL, 1))],
          },
          { cells: [t('audit.job.covers'), ...loads.map((load) => format.area(load.areaHa))] },
        ],
      },
    ];
  });
}
