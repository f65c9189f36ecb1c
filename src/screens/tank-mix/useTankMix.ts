import { useState } from 'react';
import { openFieldIds, remainingAreaHa } from '../../../domain/jobs/chain';
import type { Asset, Job } from '../../../domain/records';
import { chainTag } from '../../../domain/rules/job-tags';
import { byName } from '../../../domain/search';
import { cropIn } from '../../../domain/seasons';
import { goesInTank, planTanks, tankLimitsL } from '../../../domain/tank-mix/plan';
import { useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import type { ReadNumber } from '../../i18n/format';
import { readLines, type TypedLine } from '../catalogue/ProductLines';

interface MixLine extends TypedLine {
  /** Set once the user has overruled what the product and its rate suggest. */
  inTank?: boolean;
}

const inputs = {
  tankL: { measure: 'volume', kind: 'size', ...tankLimitsL },
  waterRateLha: { measure: 'waterRate', kind: 'size', positive: true },
  areaHa: { measure: 'area', kind: 'size', positive: true },
} as const;
type Input = keyof typeof inputs;

/** A number is a stored value that the user has not retyped. It is used exactly, though shown rounded. */
type Entries = Record<Input, string | number | null>;

const isSprayer = (asset: Asset) => asset.kind === 'sprayer' && asset.tankSizeL !== null;

/** What is left of a job: its unfinished fields, or all of them once it is done. */
function useJobGround(job: Job | undefined) {
  const fields = useTable('field');
  const jobs = useTable('job');
  if (!job) return { areaHa: null, crops: [] };
  const chain = jobs.tagged(chainTag(job.chainId ?? job.id));
  const open = openFieldIds(job, chain);
  const ground = fields.pick(open.length ? open : job.fieldIds);
  const areaHa =
    job.treatedAreaHa ?? ground.reduce((sum, field) => sum + remainingAreaHa(open.length ? chain : [], field), 0);
  return { areaHa: areaHa || null, crops: [...new Set(ground.map((field) => cropIn(field, job.seasonId)))] };
}

export function useTankMix(job: Job | undefined) {
  const format = useFormat();
  const products = useTable('product');
  const assets = useTable('asset');
  const ground = useJobGround(job);
  const sprayers = assets.all().filter(isSprayer).sort(byName);
  const assigned = assets.pick(job?.assignments.flatMap(({ assetId }) => assetId ?? []) ?? []);
  const sprayer = (assigned.length || sprayers.length > 1 ? assigned : sprayers).find(isSprayer);

  const [entries, setEntries] = useState<Entries>({
    tankL: sprayer?.tankSizeL ?? null,
    waterRateLha: job?.waterRateLha ?? null,
    areaHa: ground.areaHa,
  });
  const [lines, setLines] = useState(() =>
    (job?.lines ?? []).map(({ productId, product, rate, unit }, key): MixLine => ({
      key,
      productId,
      name: product?.name ?? '',
      seedsPerBag: product?.seedsPerBag ?? null,
      rate: format.input(rate),
      unit,
    })),
  );
  const enter = (name: Input, entry: string | number | null) => setEntries((before) => ({ ...before, [name]: entry }));

  const rates = readLines(format, lines).map((line) => ({
    ...line,
    inTank: goesInTank(
      line,
      line.inTank === undefined ? products.get(line.productId) : { method: line.inTank ? 'spray' : 'spread' },
    ),
  }));
  const mixed = rates.filter((line) => line.inTank);
  const keptOut = rates.filter((line) => !line.inTank);

  function read(name: Input): ReadNumber {
    const entry = entries[name];
    if (typeof entry === 'number') return { value: entry };
    // An untouched blank is an error only once a product's amounts are waiting on it.
    const required = entry !== null || (name === 'areaHa' ? rates : mixed).length > 0;
    return format.readNumber(entry ?? '', { ...inputs[name], required });
  }

  function bind(name: Input) {
    const { measure } = inputs[name];
    const entry = entries[name] ?? '';
    return {
      value: typeof entry === 'string' ? entry : format.input(Number(format.shown(measure, entry).toFixed(2))),
      unit: format.unitOf(measure),
      error: read(name).error,
      onChange: (text: string) => enter(name, text),
    };
  }

  const [tankL, waterRateLha, areaHa] = [read('tankL').value, read('waterRateLha').value, read('areaHa').value];
  const plan = tankL && waterRateLha && areaHa ? planTanks({ tankL, waterRateLha, areaHa, lines: mixed }) : null;
  const unread = lines.filter((line) => !rates.some(({ key }) => key === line.key));
  return {
    bind,
    enter,
    tankL,
    waterRateLha,
    areaHa,
    sprayers,
    crops: ground.crops,
    lines,
    setLines,
    mixed,
    keptOut,
    unread,
    plan,
  };
}

export type TankMix = ReturnType<typeof useTankMix>;
