import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { windDirections } from '../../../domain/records/spray-record';
import { fold } from '../../../domain/search';
import { endsNextDay } from '../../../domain/spray/times';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { DateBox } from '../../components/DateBox';
import { IconFact } from '../../components/Fact';
import { Labelled } from '../../components/Labelled';
import { Row } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { NumberBox, TextBox } from '../../components/TextBox';
import { useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import type { SprayRecordForm } from './useSprayRecordForm';
import { thermometer } from './wording';

/** The decimal keypad has no minus sign. */
const signedKeypad = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);

export function SprayRecordFields({ form }: { form: SprayRecordForm }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(form.correcting);
  const { startedAt, endedAt, crop, applicator, licenceNumber, equipment } = form.values;
  const known = [crop, applicator, licenceNumber, equipment].filter(Boolean).join(' · ');
  return (
    <Panel title={t('audit.record.title')} icon="clipboard-outline" hint={t('audit.record.hint')}>
      <Row>
        <DateBox fill mode="time" label={t('audit.facts.startedAt')} {...form.bind('startedAt')} />
        <DateBox
          fill
          mode="time"
          label={t('audit.facts.endedAt')}
          hint={endsNextDay(startedAt, endedAt) ? t('audit.record.nextDay') : undefined}
          {...form.bind('endedAt')}
        />
      </Row>
      {opened ? (
        <Details form={form} />
      ) : (
        <>
          {!!known && <IconFact icon="checkmark-circle-outline" text={known} />}
          <Button look="pale" icon="add" label={t('audit.record.addDetails')} onPress={() => setOpened(true)} />
        </>
      )}
    </Panel>
  );
}

function Details({ form }: { form: SprayRecordForm }) {
  const { t } = useTranslation();
  const format = useFormat();
  const operators = useTable('operator');
  const { applicator, licenceNumber, windDirection } = form.values;
  const licenceOf = (name: string) =>
    operators.all().find((operator) => fold(operator.name) === fold(name))?.licenceNumber;

  /** One person's licence must not stay beside another's name. */
  const setApplicator = (name: string) =>
    form.set({
      applicator: name,
      licenceNumber: licenceOf(name) || (licenceNumber === licenceOf(applicator) ? '' : licenceNumber),
    });

  return (
    <>
      <Row>
        <NumberBox
          fill
          label={t('audit.facts.windSpeedKmh')}
          unit={format.unitOf('speed')}
          {...form.bind('windSpeedKmh')}
        />
        <TextBox
          fill
          label={t('audit.facts.temperatureC')}
          unit={thermometer(format).unit}
          keyboardType={signedKeypad}
          {...form.bind('temperatureC')}
        />
      </Row>
      <Labelled label={t('audit.record.windFrom')}>
        <Row wrap gap="xs" role="radiogroup" aria-label={t('audit.record.windFrom')}>
          {windDirections.map((direction) => (
            <View key={direction} style={styles.direction}>
              <Chip
                role="radio"
                label={t(`audit.compass.${direction}`)}
                chosen={direction === windDirection}
                onPress={() => form.set({ windDirection: direction === windDirection ? null : direction })}
              />
            </View>
          ))}
        </Row>
      </Labelled>
      <TextBox label={t('audit.facts.target')} hint={t('audit.record.targetHint')} {...form.bind('target')} />
      <Row>
        <TextBox fill label={t('audit.facts.crop')} hint={form.cropHint} {...form.bind('crop')} />
        <TextBox fill label={t('audit.facts.growthStage')} {...form.bind('growthStage')} />
      </Row>
      <TextBox label={t('audit.facts.applicator')} autoCapitalize="words" value={applicator} onChange={setApplicator} />
      <TextBox label={t('audit.facts.licenceNumber')} autoCorrect={false} {...form.bind('licenceNumber')} />
      <TextBox label={t('audit.facts.equipment')} {...form.bind('equipment')} />
    </>
  );
}

const styles = StyleSheet.create({
  direction: { flexGrow: 1, flexBasis: '21%' },
});
