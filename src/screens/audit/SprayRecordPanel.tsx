import { useTranslation } from 'react-i18next';
import type { Job } from '../../../domain/records';
import { blankSprayRecord, missingFacts, sprayFacts } from '../../../domain/spray/record';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { useFormat } from '../../hooks/useFormat';
import { useLookup } from './useLookup';
import { missingText, sprayFactText } from './wording';

export function SprayRecordPanel({ actual }: { actual: Job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const missing = missingFacts(actual, useLookup());
  const facts = sprayFacts
    .map((fact) => ({ fact, value: sprayFactText(actual.spray ?? blankSprayRecord, fact, { t, format }) }))
    .filter(({ value }) => value);
  if (!missing && !facts.length) return null;
  return (
    <Panel
      title={t('audit.record.title')}
      icon="clipboard-outline"
      aside={missing?.length === 0 && <Pill tone="success" icon="checkmark" label={t('audit.record.complete')} />}
    >
      {facts.length > 0 && (
        <Row wrap gap="md">
          {facts.map(({ fact, value }) => (
            <Fact key={fact} half label={t(`audit.facts.${fact}`)} value={value} />
          ))}
        </Row>
      )}
      {!!missing?.length && (
        <Notice
          tone="warning"
          title={t('audit.record.missing', { count: missing.length })}
          text={t('audit.record.missingList', { facts: missingText(missing, t) })}
        />
      )}
    </Panel>
  );
}
