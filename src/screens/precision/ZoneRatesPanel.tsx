import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colourFor } from '../../../domain/colour-scale';
import { zoneCounts } from '../../../domain/prescriptions/zoning';
import { Busy } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Choice } from '../../components/Choice';
import { ErrorText, Labelled } from '../../components/Labelled';
import { Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { BareInput } from '../../components/TextBox';
import { useFormat } from '../../hooks/useFormat';
import { explain } from '../../i18n/explain';
import { radii, space } from '../../theme';
import { createEconomicsFormat } from '../economics/economics-format';
import { layerTitle } from '../layers/LayerRow';
import { FLAT_RATE, type MakeForm } from './useMakeForm';
import { ZonesMap } from './ZonesMap';

export function ZoneRatesPanel({ form }: { form: MakeForm }) {
  const { t } = useTranslation();
  const format = useFormat();
  const economics = createEconomicsFormat(t, format);
  const { values, set, layer, source, rows } = form;
  const drawn = useMemo(
    () =>
      (source.zones ?? []).map(({ boundary }, index, all) => ({
        boundary,
        colour: colourFor(index, 0, all.length - 1),
      })),
    [source.zones],
  );
  const layerValue = (mean: number) =>
    source.measure
      ? `${format.number(mean, 1)} ${source.measure.unit}`.trim()
      : economics.yield(mean, layer?.crop ?? null);
  const layers = form.layers.map((option) => ({
    value: option.id,
    label: layerTitle(t, option),
    detail: format.date(option.capturedOn),
  }));

  return (
    <Panel icon="layers-outline" title={t('precision.zones')}>
      <Choice
        label={t('precision.zonesFrom')}
        hint={layers.length ? undefined : t('precision.noLayersHint')}
        options={[...layers, { value: FLAT_RATE, label: t('precision.flatRate') }]}
        value={layer?.id ?? FLAT_RATE}
        onChange={(layerId) => set({ layerId, measure: null })}
      />
      {source.measure && (
        <Choice
          label={t('precision.measure')}
          options={source.measures.map(({ name, unit }) => ({ value: name, label: name, detail: unit }))}
          value={source.measure.name}
          onChange={(measure) => set({ measure })}
        />
      )}
      {layer && (
        <Labelled label={t('precision.zoneCount')}>
          <Row wrap gap="xs" role="radiogroup" aria-label={t('precision.zoneCount')}>
            {zoneCounts.map((count) => (
              <Chip
                key={count}
                role="radio"
                label={String(count)}
                chosen={count === values.count}
                onPress={() => set({ count })}
              />
            ))}
          </Row>
        </Labelled>
      )}
      {!!source.error && (
        <Notice tone="error" title={t('precision.layerNotOpened')} text={explain(source.error)}>
          <Button look="pale" label={t('common.retry')} onPress={source.retry} />
        </Notice>
      )}
      {!source.zones && !source.error && <Busy />}
      {source.zones?.length === 0 && <Notice tone="warning" text={t('precision.layerEmpty')} />}
      {rows.length > 0 && <ZonesMap zones={drawn} field={form.field} />}
      {layer && rows.length > 0 && rows.length < values.count && (
        <Notice text={t('precision.fewerZones', { count: rows.length })} />
      )}
      {rows.map(({ areaHa, mean, text, error }, index) => {
        const zone = layer ? t('precision.zone', { number: index + 1 }) : t('precision.wholeField');
        return (
          <Stack key={index} gap="xs">
            <Row>
              <View style={[styles.key, { backgroundColor: drawn[index]?.colour }]} />
              <Stack fill gap="none">
                <Text kind="strong">{zone}</Text>
                <Text kind="small" colour="soft">
                  {format.area(areaHa)}
                  {mean !== null && `\n${layerValue(mean)}`}
                </Text>
              </Stack>
              <View style={styles.rate}>
                <BareInput
                  inputMode="decimal"
                  selectTextOnFocus
                  label={t('precision.rateOf', { zone })}
                  unit={format.unit(form.unit)}
                  value={text}
                  error={form.submitted ? error : undefined}
                  onChange={(typed) => set({ rates: { ...values.rates, [index]: typed } })}
                />
              </View>
            </Row>
            {form.submitted && !!error && <ErrorText text={error} />}
          </Stack>
        );
      })}
      {form.submitted && form.column?.max === 0 && <ErrorText text={t('precision.allZero')} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  key: { width: space.sm, alignSelf: 'stretch', borderRadius: radii.round },
  rate: { flex: 1.5 },
});
