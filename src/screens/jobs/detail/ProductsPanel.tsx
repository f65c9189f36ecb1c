import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { totalAreaHa } from '../../../../domain/lists';
import type { Job } from '../../../../domain/records';
import { goesInTank } from '../../../../domain/tank-mix/plan';
import { Button } from '../../../components/Button';
import { IconFact } from '../../../components/Fact';
import { Row, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { useTable } from '../../../hooks/useFarm';
import { useFormat } from '../../../hooks/useFormat';
import { colours, space } from '../../../theme';
import { RateCheckPill } from '../../catalogue/RateCheckPill';
import { ProductDocButtons } from '../../library/ProductDocButtons';
import { JobCost, LineTotals } from '../Totals';

export function ProductsPanel({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const products = useTable('product');
  const fields = useTable('field').pick(job.fieldIds);
  const areaHa = job.treatedAreaHa ?? totalAreaHa(fields);
  const { waterRateLha } = job;
  const ahead = job.status === 'todo' || job.status === 'draft';
  const toMix = ahead && job.lines.some((line) => goesInTank(line, products.get(line.productId)));
  if (!job.lines.length) return null;

  return (
    <Panel icon="flask-outline" title={t('jobs.products')}>
      {job.lines.map((line, index) => {
        const { product, overriddenBy: signed } = line;
        return (
          <Ingredient key={index} name={product?.name ?? t('jobs.removedProduct')} rate={format.rate(line)}>
            <Row wrap>
              <RateCheckPill check={line.rateCheck} />
              <LineTotals line={line} areaHa={areaHa} waterRateLha={waterRateLha} />
            </Row>
            {signed && (
              <Notice
                tone="warning"
                title={line.overrideReason}
                text={`${signed.name} · ${format.dateTime(signed.at)}`}
              />
            )}
            <ProductDocButtons productId={line.productId} />
          </Ingredient>
        );
      })}
      {waterRateLha !== null && (
        <Ingredient name={t('jobs.water')} rate={format.measure('waterRate', waterRateLha)}>
          {areaHa > 0 && (
            <IconFact
              icon="water-outline"
              text={t('jobs.totalMix', { volume: format.measure('volume', waterRateLha * areaHa, 0) })}
            />
          )}
        </Ingredient>
      )}
      <JobCost job={job} areaHa={areaHa} />
      {toMix && (
        <Button
          look="pale"
          icon="calculator-outline"
          label={t('jobs.tankMix')}
          onPress={() => navigation.navigate('TankMix', { jobId: job.id })}
        />
      )}
    </Panel>
  );
}

function Ingredient({ name, rate, children }: { name: string; rate: string; children: ReactNode }) {
  return (
    <Stack gap="sm" role="group" aria-label={name} style={styles.ingredient}>
      <Row align="flex-start">
        <Stack fill>
          <Text kind="strong">{name}</Text>
        </Stack>
        <Text kind="heading">{rate}</Text>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  ingredient: { paddingTop: space.md, borderTopWidth: 1, borderColor: colours.borderLight },
});
