import type { Asset, Job } from '../../../../domain/records';
import { tanksFor } from '../../../../domain/reports/job-sheet';
import type { Block } from '../../../../domain/reports/paper';
import type { Round } from '../../../../domain/reports/rounds';
import { goesInTank, planTanks } from '../../../../domain/tank-mix/plan';
import { LITRES_PER_GALLON } from '../../../../domain/units';
import { joined, type Desk } from './desk';

/** Where no tank is known, loads are given for a round size that is easy to scale. */
const ROUND_TANK_L = { metric: 1000, imperial: 100 * LITRES_PER_GALLON };

/** Each round is mixed by itself, since its rates differ. */
export function tankBlocks(job: Job, rounds: Round[], assets: readonly Asset[], desk: Desk): Block[] {
  const { t, format } = desk;
  const known = tanksFor(job, assets);
  const tanks = known.length ? known : [{ name: t('audit.job.noTank'), tankL: ROUND_TANK_L[format.unitSystem] }];
  return rounds.flatMap((round) => {
    const { fieldNames, waterRateLha } = round;
    const water = waterRateLha && waterRateLha !== job.waterRateLha ? format.measure('waterRate', waterRateLha) : '';
    const scope = joined([
      rounds.length > 1 ? fieldNames.join(', ') : '',
      water && t('audit.job.average', { rate: water }),
    ]);
    return roundBlocks(round, scope, tanks, desk);
  });
}

function roundBlocks(round: Round, scope: string, tanks: ReturnType<typeof tanksFor>, desk: Desk): Block[] {
  const { t, format, lookup } = desk;
  const { waterRateLha, areaHa } = round;
  const sprayed = round.lines.filter((line) => goesInTank(line, lookup.find('product', line.productId)));
  if (!sprayed.length) return [];
  const text = t('audit.job.tankLoads');
  if (!waterRateLha) return [{ kind: 'heading', text, hint: joined([scope, t('audit.job.noWater')]) }];

  const lines = sprayed.filter((line) => !round.injected.includes(line.productId));
  const injected = sprayed
    .filter((line) => !lines.includes(line))
    .map((line): Block => ({ kind: 'text', text: t('audit.job.injected', { name: line.product?.name }) }));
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
        hint: joined([scope, name, t('audit.job.tanks', { count: plan.tanks, size: format.measure('volume', tankL) })]),
      },
      ...warnings,
      ...injected,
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
