import type { Job } from '../../../../domain/records';
import type { Block } from '../../../../domain/reports/paper';
import { blankSprayRecord, missingFacts, sprayFacts } from '../../../../domain/spray/record';
import { correctionsOf } from '../../../../domain/spray/revisions';
import { correctionText } from '../correction-text';
import { missingText, sprayFactText } from '../wording';
import { NOTHING, type Desk } from './desk';

// prettier-ignore
const toNote = [
  'appliedOn', 'startedAt', 'endedAt', 'treatedAreaHa',
  'windSpeedKmh', 'windDirection', 'temperatureC', 'growthStage',
  'target', 'applicator', 'licenceNumber', 'signature',
] as const;

/** Lines for the operator to fill in by hand. */
export const blankRecordBlocks = ({ t }: Desk): Block[] => [
  { kind: 'heading', text: t('audit.job.fillIn') },
  { kind: 'facts', facts: toNote.map((fact) => ({ label: t(`audit.facts.${fact}`), value: '' })) },
];

export function recordBlocks(actual: Job, desk: Desk): Block[] {
  const { t, lookup } = desk;
  const missing = missingText(missingFacts(actual, lookup) ?? [], t);
  const facts = sprayFacts.map((fact) => ({
    label: t(`audit.facts.${fact}`),
    value: sprayFactText(actual.spray ?? blankSprayRecord, fact, desk) || NOTHING,
  }));
  return [
    {
      kind: 'heading',
      text: t('audit.record.title'),
      hint: missing && t('audit.record.missingList', { facts: missing }),
    },
    { kind: 'facts', facts },
  ];
}

export function versionBlocks(actual: Job, desk: Desk): Block[] {
  const { t, format, lookup } = desk;
  const rows = correctionsOf(actual).flatMap((correction) => {
    const { title, changes } = correctionText(correction, lookup, desk);
    const signed = [title, format.dateTime(correction.at), correction.reason];
    if (!changes.length) return { cells: [signed] };
    return changes.map(({ label, before, after }, index) => ({
      cells: [index ? '' : signed, label, before || NOTHING, after || NOTHING],
    }));
  });
  const columns = (['change', 'what', 'before', 'after'] as const).map((key) => ({
    title: t(`audit.corrections.columns.${key}`),
    width: key === 'change' ? 1.3 : 1,
  }));
  return rows.length
    ? [
        { kind: 'heading', text: t('audit.corrections.title') },
        { kind: 'table', columns, rows },
      ]
    : [];
}
