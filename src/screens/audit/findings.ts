import type { TFunction } from 'i18next';
import { labelRange } from '../../../domain/jobs/rate-check';
import type { LabelCheck } from '../../../domain/labels/draft-checks';
import type { Format } from '../../i18n/format';

const worstFirst = ['error', 'warning', 'neutral', 'success'] as const;

interface Finding {
  /** `neutral` is for what is unknown, which must never look like a pass. */
  tone: (typeof worstFirst)[number];
  text: string;
}

const rateTones = { above: 'error', below: 'warning', unknown: 'neutral', ok: 'success' } as const;

function findingsOf(check: LabelCheck, t: TFunction, format: Format): Finding[] {
  const { product, crop, label, limits, repeats } = check;
  const rate = (value: number) => format.rate({ rate: Number(value.toPrecision(5)), unit: product.unit });
  const { min, max } = labelRange(product, crop);
  const passed = (limit: string) => limits?.passed.some((breach) => breach.limit === limit);
  const findings: Finding[] = [
    {
      tone: rateTones[check.rate],
      text: t(`audit.checks.rate.${check.rate}`, { min: rate(min ?? 0), max: rate(max ?? 0) }),
    },
  ];
  const add = (tone: Finding['tone'], text: string) => findings.push({ tone, text });

  if (!limits || !label) add('neutral', crop ? t('audit.checks.noLimits', { crop }) : t('audit.checks.noCrop'));
  else {
    const { total, uses, complete } = limits.use;
    const amounts = { total: rate(total), max: rate(label.seasonMax ?? 0) };
    if (label.seasonMax === null) add('neutral', t('audit.checks.noSeasonMax'));
    else if (passed('seasonMax')) add('error', t('audit.checks.totalOver', amounts));
    else if (complete) add('success', t('audit.checks.total', amounts));
    else add('neutral', t('audit.checks.totalUnknown', { unit: format.unit(product.unit) }));

    if (label.maxUses === null) add('neutral', t('audit.checks.noMaxUses', { uses }));
    else if (passed('maxUses')) add('error', t('audit.checks.usesOver', { uses, max: label.maxUses }));
    else add('success', t('audit.checks.uses', { uses, max: label.maxUses }));
  }

  if (repeats) {
    const values = { group: product.modeOfAction, product: repeats.productName, date: format.date(repeats.date) };
    add('warning', t(repeats.job.stage === 'actual' ? 'audit.checks.repeats' : 'audit.checks.repeatsPlan', values));
  } else if (!product.modeOfAction) add('neutral', t('audit.checks.noGroup'));
  return findings;
}

interface FindingGroup {
  key: string;
  product: string;
  crop: string | null;
  fields: string[];
  findings: Finding[];
}

/** The checks in words, worst first. Fields for which a product's findings read the same are named together. */
export function groupFindings(checks: LabelCheck[], t: TFunction, format: Format): FindingGroup[] {
  const groups = new Map<string, FindingGroup>();
  for (const check of checks) {
    const findings = findingsOf(check, t, format);
    const key = JSON.stringify([check.product.id, check.crop, findings]);
    const group = groups.get(key) ?? { key, product: check.product.name, crop: check.crop, fields: [], findings };
    group.fields.push(check.field.name);
    groups.set(key, group);
  }
  const rank = ({ findings }: FindingGroup) => Math.min(...findings.map(({ tone }) => worstFirst.indexOf(tone)));
  return [...groups.values()].sort((a, b) => rank(a) - rank(b));
}
