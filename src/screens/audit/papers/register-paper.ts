import { pointInside } from '../../../../domain/geometry/boundary';
import { isLive } from '../../../../domain/jobs/chain';
import type { Block, Paper } from '../../../../domain/reports/paper';
import { productTotals, type RegisterRow } from '../../../../domain/reports/register';
import { byName } from '../../../../domain/search';
import { joined, letterhead, NOTHING, type Desk } from './desk';
import { applicationsTable } from './register-applications';
import { registerWords } from './register-words';

function totalsTable(rows: RegisterRow[], { t, format }: Desk): Block {
  return {
    kind: 'table',
    columns: [
      { title: t('audit.paper.product'), width: 4 },
      { title: t('audit.paper.activeIngredient'), width: 4 },
      { title: t('audit.facts.registrationNumber'), width: 3 },
      { title: t('audit.register.applications'), width: 2, numeric: true },
      { title: t('audit.facts.treatedAreaHa'), width: 2.5, numeric: true },
      { title: t('audit.facts.total'), width: 2.5, numeric: true },
    ],
    rows: productTotals(rows).map(({ facts, applications, areaHa, amounts, complete }) => {
      const used = amounts.map(format.quantity).join(' + ');
      const total = complete ? used : used ? `≥ ${used}` : t('audit.unknown');
      const identity = [facts.name, facts.activeIngredient, facts.registrationNumber];
      return {
        cells: [...identity, format.number(applications), format.area(areaHa), total].map((text) => text || NOTHING),
      };
    }),
  };
}

function voidedTable(rows: RegisterRow[], desk: Desk): Block {
  const { t, format } = desk;
  const { voidReason } = registerWords(desk);
  return {
    kind: 'table',
    columns: [
      { title: t('audit.facts.appliedOn'), width: 2 },
      { title: t('audit.facts.fieldIds'), width: 3 },
      { title: t('audit.paper.product'), width: 3 },
      { title: t('audit.facts.cancelReason'), width: 6 },
    ],
    rows: rows.map(({ actual, line, field, facts }) => {
      const last = actual.history.at(-1);
      const signed = last ? joined([t('audit.corrections.voided', { name: last.name }), format.dateTime(last.at)]) : '';
      const place = field?.name ?? t('audit.removed');
      return {
        cells: [
          format.date(actual.appliedOn ?? ''),
          place,
          [facts.name, format.rate(line)],
          [voidReason(actual), signed],
        ],
      };
    }),
  };
}

function locationsTable(rows: RegisterRow[], { t, format }: Desk): Block {
  return {
    kind: 'table',
    columns: [
      { title: t('audit.facts.fieldIds'), width: 3 },
      ...(['area', 'latitude', 'longitude'] as const).map((key) => ({
        title: t(`audit.paper.${key}`),
        width: 1,
        numeric: true,
      })),
    ],
    rows: [...new Set(rows.flatMap(({ field }) => field ?? []))].sort(byName).map(({ name, areaHa, boundary }) => {
      const [longitude, latitude] = pointInside(boundary);
      return {
        cells: [
          name,
          format.area(areaHa),
          format.input(Number(latitude.toFixed(5))),
          format.input(Number(longitude.toFixed(5))),
        ],
      };
    }),
  };
}

interface RegisterExtract {
  rows: RegisterRow[];
  /** The filter, in words. */
  scope: string;
  /** How many applications wait for a decision in the sync queue, and so appear only as the server has them. */
  undecided: number;
}

export function registerPaper({ rows, scope, undecided }: RegisterExtract, desk: Desk): Paper {
  const { t, farm } = desk;
  const live = rows.filter(({ actual }) => isLive(actual));
  const voided = rows.filter(({ actual }) => !isLive(actual));
  const section = (own: RegisterRow[], table: typeof totalsTable, text: string, hint?: string): Block[] =>
    own.length ? [{ kind: 'heading', text, hint }, table(own, desk)] : [];
  const notices: Block[] = undecided
    ? [
        {
          kind: 'notice',
          title: t('audit.register.undecided', { count: undecided }),
          text: t('audit.register.undecidedText'),
        },
      ]
    : [];
  return {
    ...letterhead(desk),
    landscape: true,
    kind: t('audit.register.title'),
    title: t('audit.register.title'),
    subtitle: joined([farm.name, scope]),
    blocks: [
      ...notices,
      ...section(live, totalsTable, t('audit.register.totals')),
      ...section(live, applicationsTable, t('audit.register.applications')),
      ...section(voided, voidedTable, t('audit.register.voidedTitle'), t('audit.register.voidedHint')),
      ...section(live, locationsTable, t('audit.register.locations')),
    ],
  };
}
