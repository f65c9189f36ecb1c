import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Product } from '../../../../domain/records';
import { MAX_LINES } from '../../../../domain/records/job';
import { Button } from '../../../components/Button';
import { Panel } from '../../../components/Panel';
import { flash } from '../../../components/prompts';
import { NumberBox } from '../../../components/TextBox';
import { useFarm } from '../../../hooks/useFarm';
import { useFormat } from '../../../hooks/useFormat';
import { space } from '../../../theme';
import { ProductPicker } from '../../catalogue/ProductPicker';
import { JobCost } from '../Totals';
import { sameDetails, type JobDetails } from './details';
import { LineEditor } from './LineEditor';
import { newLine } from './values';

export const ProductsSection = memo(function ProductsSection({ form }: { form: JobDetails }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { can } = useFarm();
  const { values, mix, areaHa } = form;
  const mixL = (mix.waterRateLha ?? 0) * areaHa;

  function add(product: Product) {
    if (values.lines.some((line) => line.productId === product.id))
      return flash(t('jobs.alreadyAdded', { name: product.name }), 'info');
    form.set({ lines: [...values.lines, newLine(form.tools, product)] });
  }

  return (
    <Panel
      icon="flask-outline"
      title={t('jobs.products')}
      aside={
        can('editProducts') && (
          <Button
            look="plain"
            label={t('jobs.newProduct')}
            style={styles.inHeading}
            onPress={() => navigation.navigate('ProductEditor', {})}
          />
        )
      }
    >
      {form.lines.map((reading) => (
        <LineEditor key={reading.values.id} form={form} reading={reading} />
      ))}
      {values.lines.length < MAX_LINES && <ProductPicker onPick={add} />}
      {(values.lines.length > 0 || !!values.water.text) && (
        <NumberBox
          label={t('jobs.waterRate')}
          unit={format.unitOf('waterRate')}
          hint={mixL ? t('jobs.totalMix', { volume: format.measure('volume', mixL, 0) }) : undefined}
          value={values.water.text}
          error={form.errors.water}
          onChange={(text) => form.set({ water: { text } })}
        />
      )}
      {mix.lines.length === values.lines.length && <JobCost job={mix} areaHa={areaHa} />}
    </Panel>
  );
}, sameDetails);

const styles = StyleSheet.create({ inHeading: { marginVertical: -space.md, marginRight: -space.sm } });
