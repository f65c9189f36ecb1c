import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { limits } from '../../../../domain/limits';
import { IconButton } from '../../../components/Button';
import { Row, Stack } from '../../../components/Layout';
import { ListRow } from '../../../components/ListCard';
import { NumberBox, TextBox } from '../../../components/TextBox';
import { useFarm } from '../../../hooks/useFarm';
import { useFormat } from '../../../hooks/useFormat';
import { colours, space } from '../../../theme';
import { RateCheckPill } from '../../catalogue/RateCheckPill';
import { RateInput } from '../../catalogue/RateInput';
import { ProductDocButtons } from '../../library/ProductDocButtons';
import { LineTotals } from '../Totals';
import type { JobDetails } from './details';
import { labelRangeText } from './labelRangeText';
import type { LineReading } from './reading';
import type { LineValues } from './values';

export function LineEditor({ form, reading }: { form: JobDetails; reading: LineReading }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { can } = useFarm();
  const { values, product, line } = reading;
  const { waterRateLha } = form.mix;
  const [pricing, setPricing] = useState(false);
  const name = product?.name ?? values.product?.name ?? t('jobs.removedProduct');
  const all = form.values.lines;
  const change = (typed: Partial<LineValues>) =>
    form.set({ lines: all.map((other) => (other === values ? { ...values, ...typed, fromTemplate: false } : other)) });

  return (
    <Stack gap="sm" role="group" aria-label={name} style={styles.line}>
      <ListRow
        title={name}
        subtitle={
          product
            ? labelRangeText({ t, format }, product, values.unit, { crops: form.crops, waterRateLha })
            : t('jobs.notInCatalogue')
        }
        aside={
          <>
            {can('seeMoney') && (
              <IconButton
                icon={pricing ? 'pricetag' : 'pricetag-outline'}
                colour={colours.muted}
                label={t('jobs.changePrice')}
                onPress={() => setPricing(!pricing)}
              />
            )}
            <IconButton
              icon="close"
              colour={colours.muted}
              label={t('jobs.removeNamed', { name })}
              onPress={() => form.set({ lines: all.filter((other) => other !== values) })}
            />
          </>
        }
      />
      <RateInput
        product={product ?? values.product}
        value={{ rate: values.rate.text, unit: values.unit }}
        error={form.tried && reading.rateError}
        onChange={({ rate, unit }) => change({ rate: { text: rate }, unit })}
      />
      {(pricing || !!reading.priceError) && (
        <NumberBox
          label={t('jobs.price')}
          unit={`${format.currency}/${format.unit(reading.costUnit)}`}
          value={values.price.text}
          error={form.tried && reading.priceError}
          onFocus={() => setPricing(true)}
          onChange={(text) => change({ price: { text } })}
        />
      )}
      {line && (
        <Row wrap>
          <RateCheckPill check={line.rateCheck} />
          <LineTotals line={line} areaHa={form.areaHa} waterRateLha={waterRateLha} />
        </Row>
      )}
      {reading.asksReason && (
        <TextBox
          label={line?.rateCheck === 'above' ? t('jobs.reason') : t('jobs.reasonUnchecked')}
          hint={t('jobs.reasonHint')}
          maxLength={limits.textLength}
          value={reading.reason}
          error={form.tried === 'submit' && reading.lacksReason ? t('jobs.errors.reason') : undefined}
          onChange={(text) => change({ reason: { text, dose: reading.dose } })}
        />
      )}
      <ProductDocButtons productId={values.productId} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { paddingBottom: space.md, borderBottomWidth: 1, borderColor: colours.border },
});
