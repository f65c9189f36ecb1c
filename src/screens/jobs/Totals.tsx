import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { jobCost, lineCost, lineTotal } from '../../../domain/money/cost';
import type { Job } from '../../../domain/records';
import type { JobLine } from '../../../domain/records/job';
import { bagsFor } from '../../../domain/tank-mix/seed';
import { IconFact } from '../../components/Fact';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFarm } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { colours, radii, space } from '../../theme';
import { useEconomicsFormat } from '../economics/useEconomicsFormat';

interface LineProps {
  line: JobLine;
  areaHa: number;
  waterRateLha: number | null;
}

/** What one line comes to over an area, as facts for a wrapping Row. */
export function LineTotals({ line, areaHa, waterRateLha }: LineProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const total = areaHa > 0 ? lineTotal(line, areaHa, waterRateLha) : null;
  if (!total) return null;
  const cost = lineCost(line, areaHa, waterRateLha);
  const bags = bagsFor(total, line.product?.seedsPerBag);
  const amount = bags
    ? t('jobs.bags', { used: format.number(bags.used, 1), toOrder: format.number(bags.toOrder) })
    : format.quantity(total);
  return (
    <>
      <IconFact icon="cube-outline" text={amount} />
      {cost !== null && <IconFact icon="cash-outline" text={format.money(cost)} />}
    </>
  );
}

/** The cost of all of a job's products, for those who may see it. */
export function JobCost({ job, areaHa }: { job: Pick<Job, 'lines' | 'waterRateLha'>; areaHa: number }) {
  const { t } = useTranslation();
  const money = useEconomicsFormat();
  const { can } = useFarm();
  if (!can('seeMoney') || !job.lines.length || !areaHa) return null;
  const cost = jobCost(job, areaHa);
  return (
    <Row role="group" aria-label={t('jobs.cost')} style={styles.cost}>
      <Stack fill gap="none">
        <Text kind="label">{t('jobs.cost')}</Text>
        <Text kind="small" colour="soft">
          {cost.complete ? money.cost(cost, areaHa) : t('jobs.costIncomplete')}
        </Text>
      </Stack>
      <Text kind="title" tone="primary">
        {money.cost(cost)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  cost: { padding: space.md, borderRadius: radii.md, backgroundColor: colours.primaryLight },
});
