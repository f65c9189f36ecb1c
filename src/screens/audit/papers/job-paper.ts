import { isSeed } from '../../../../domain/labels/facts';
import type { Asset, Field, Job } from '../../../../domain/records';
import { groundOf, type Ground } from '../../../../domain/reports/job-sheet';
import type { Block, Paper } from '../../../../domain/reports/paper';
import { roundsOf } from '../../../../domain/reports/rounds';
import { isApplication } from '../../../../domain/spray/record';
import { waitKinds } from '../../../../domain/spray/restrictions';
import type { Restrictions } from '../../../../domain/spray/track-restrictions';
import { aboveLabelText, breachText } from '../breach-text';
import { joined, letterhead, NOTHING, type Desk } from './desk';
import { productBlocks } from './job-products';
import { blankRecordBlocks, recordBlocks, versionBlocks } from './job-record';
import { tankBlocks } from './job-tanks';

/** The rest of the farm, as far as a job's sheet shows it. */
interface Surroundings {
  fields: readonly Field[];
  assets: readonly Asset[];
  restrictions: Restrictions;
}

const statusOf = (job: Job, { t }: Desk) =>
  job.stage === 'actual' && job.status === 'cancelled'
    ? t('audit.register.voided')
    : t(`common.statuses.${job.status}`);

function notices(job: Job, ground: Ground[], { restrictions }: Surroundings, desk: Desk): Block[] {
  const { t, format, lookup } = desk;
  const notice = (title: string, lines: string[]): Block[] =>
    lines.length ? [{ kind: 'notice', title, text: lines.join('\n') }] : [];
  const standing = { draft: [t('audit.job.draft')], cancelled: [job.cancelReason], todo: [], done: [] };
  const waits = waitKinds.flatMap((kind) =>
    notice(
      t(kind === 'entry' ? 'audit.noEntry' : 'audit.noHarvest'),
      ground.flatMap(({ field: { id, name } }) => {
        const wait = restrictions.get(id)?.[kind];
        return wait?.until
          ? t('audit.waits.line', { name, product: wait.product, time: format.dateTime(wait.until) })
          : [];
      }),
    ),
  );
  const offLabel = [...job.lines.flatMap((line) => aboveLabelText(line, desk)), ...breachText(job, lookup, desk)];
  return [...notice(statusOf(job, desk), standing[job.status]), ...waits, ...notice(t('audit.offLabel'), offLabel)];
}

function summary(job: Job, areaHa: number, desk: Desk): Block {
  const { t, format, lookup } = desk;
  const date = job.stage === 'actual' ? job.appliedOn : job.dueDate;
  const assigned = (entity: 'operator' | 'asset') =>
    joined(
      job.assignments.map((each) => lookup.find(entity, each[`${entity}Id`] ?? '')?.name),
      ', ',
    );
  const facts = [
    [t(job.stage === 'actual' ? 'audit.facts.appliedOn' : 'audit.job.due'), date && format.date(date)],
    [t('audit.paper.area'), format.area(areaHa)],
    [t('audit.facts.waterRateLha'), job.waterRateLha && format.measure('waterRate', job.waterRateLha)],
    [t('audit.paper.status'), statusOf(job, desk)],
    [t('audit.job.author'), job.authorName],
    [t('audit.job.operators'), assigned('operator')],
    [t('audit.facts.equipment'), assigned('asset')],
    [t('audit.job.reference'), job.id.slice(0, 8).toUpperCase()],
  ] as const;
  return { kind: 'facts', facts: facts.flatMap(([label, value]) => (value ? { label, value } : [])) };
}

function fieldMap(job: Job, ground: Ground[], { fields }: Surroundings, { format }: Desk): Block {
  const own = new Set(job.fieldIds);
  return {
    kind: 'map',
    fields: ground.map(({ field, areaHa }, index) => ({ ...field, number: String(index + 1), faded: !areaHa })),
    neighbours: fields.filter((field) => field.status === 'active' && !own.has(field.id)),
    scale: {
      metresPerUnit: 1 / format.shown('length', 1),
      label: (units) => `${format.number(units)} ${format.unitOf('length')}`,
    },
  };
}

function fieldBlocks(job: Job, ground: Ground[], { t, format }: Desk): Block[] {
  if (!ground.length) return [];
  return [
    { kind: 'heading', text: t('audit.paper.fields') },
    {
      kind: 'table',
      columns: [
        { title: '#', width: 0.7 },
        { title: t('audit.facts.fieldIds'), width: 4 },
        { title: t('audit.facts.crop'), width: 2.5 },
        { title: t('audit.job.fieldArea'), width: 2, numeric: true },
        {
          title: t(job.stage === 'actual' ? 'audit.facts.treatedAreaHa' : 'audit.job.toTreat'),
          width: 2,
          numeric: true,
        },
      ],
      rows: ground.map(({ field, crop, areaHa }, index) => ({
        cells: [
          String(index + 1),
          field.name,
          crop ?? NOTHING,
          format.area(field.areaHa),
          areaHa ? format.area(areaHa) : t('common.statuses.done'),
        ],
      })),
    },
  ];
}

/** A recommendation or work order for the cab or the reseller, or an actual with its record and corrections. */
export function jobPaper(job: Job, surroundings: Surroundings, desk: Desk): Paper {
  const { t, farm, lookup } = desk;
  const ground = groundOf(job, lookup);
  const areaHa = ground.reduce((sum, part) => sum + part.areaHa, 0);
  const rounds = roundsOf(job, ground, lookup);
  const kind = t(`common.stages.${job.stage}`);
  const notes: Block[] = job.notes.trim()
    ? [
        { kind: 'heading', text: t('audit.facts.notes') },
        { kind: 'text', text: job.notes },
      ]
    : [];
  const forTheCab = job.stage === 'work_order' && job.status === 'todo' && !job.lines.every(isSeed);
  return {
    ...letterhead(desk),
    kind,
    title:
      job.title ||
      joined(
        job.lines.map((line) => line.product?.name),
        ' + ',
      ) ||
      kind,
    subtitle: joined([farm.name, lookup.find('season', job.seasonId)?.name]),
    blocks: [
      summary(job, areaHa, desk),
      ...notices(job, ground, surroundings, desk),
      ...notes,
      fieldMap(job, ground, surroundings, desk),
      ...productBlocks(job, rounds, [...new Set(ground.map(({ crop }) => crop))], desk),
      ...(job.stage === 'actual' ? [] : tankBlocks(job, rounds, surroundings.assets, desk)),
      ...(isApplication(job) ? recordBlocks(job, desk) : []),
      ...fieldBlocks(job, ground, desk),
      ...(forTheCab ? blankRecordBlocks(desk) : []),
      ...versionBlocks(job, desk),
    ],
  };
}
