import { useTranslation } from 'react-i18next';
import { dateIn } from '../../../domain/dates';
import type { Job } from '../../../domain/records';
import { blankSprayRecord, missingFacts, sprayFacts } from '../../../domain/spray/record';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useFarm } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { useLookup } from './useLookup';
import { missingText, sprayFactText } from './wording';

export function SprayRecordPanel({ actual }: { actual: Job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const missing = missingFacts(actual, useLookup());
  const { timeZone } = useFarm().farm;
  const spray = actual.spray ?? blankSprayRecord;
  const facts = sprayFacts.flatMap((fact) => {
    const at = (fact === 'startedAt' || fact === 'endedAt') && spray[fact];
    const value =
      at && dateIn(timeZone, at) === actual.appliedOn ? format.time(at) : sprayFactText(spray, fact, { t, format });
    return value ? { fact, value } : [];
  });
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
        >
          {missing.includes('registrationNumber') && <Text kind="small">{t('audit.record.onProduct')}</Text>}
        </Notice>
      )}
    </Panel>
  );
}
