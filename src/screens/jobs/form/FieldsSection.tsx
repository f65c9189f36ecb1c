import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../../components/Button';
import { ErrorText } from '../../../components/Labelled';
import { Row, Stack } from '../../../components/Layout';
import { ListRow } from '../../../components/ListCard';
import { Panel } from '../../../components/Panel';
import { Pill } from '../../../components/Pill';
import { NumberBox } from '../../../components/TextBox';
import { Tick, toggled } from '../../../components/Tick';
import { useFormat } from '../../../hooks/useFormat';
import { colours } from '../../../theme';
import { Abridged } from '../Abridged';
import { fieldSummary } from '../fieldSummary';
import { sameDetails, type JobDetails } from './details';
import { FieldPicker } from './FieldPicker';
import type { Coverage } from './values';

export const FieldsSection = memo(function FieldsSection({ form, among }: { form: JobDetails; among?: string[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const { parts, areaHa, errors } = form;
  return (
    <Panel icon="map-outline" title={t('jobs.fields')} aside={areaHa > 0 && <Pill label={format.area(areaHa)} />}>
      <Abridged items={parts} render={(part) => <ChosenField key={part.id} form={form} {...part} />} />
      <Button look="pale" icon="add" label={t('jobs.chooseFields')} onPress={() => setPicking(true)} />
      {!!errors.fields && <ErrorText text={errors.fields} />}
      {picking && (
        <FieldPicker
          value={form.values.fieldIds}
          onChange={(fieldIds) => form.set({ fieldIds })}
          among={among}
          single={form.submitted && form.isActual}
          seasonId={form.seasonId}
          onClose={() => setPicking(false)}
        />
      )}
    </Panel>
  );
}, sameDetails);

function ChosenField({ form, id, field, coverage }: { form: JobDetails } & JobDetails['parts'][number]) {
  const { t } = useTranslation();
  const format = useFormat();
  const { values } = form;
  const name = field?.name ?? t('jobs.removedField');
  const cover = (change: Coverage) =>
    form.set({ coverage: { ...values.coverage, [id]: { ...values.coverage[id], ...change } } });
  return (
    <Stack gap="xs" role="group" aria-label={name}>
      <ListRow
        title={name}
        subtitle={field && fieldSummary(format, field, form.seasonId)}
        aside={
          <IconButton
            icon="close"
            colour={colours.muted}
            label={t('jobs.removeNamed', { name })}
            onPress={() => form.set({ fieldIds: toggled(values.fieldIds, id) })}
          />
        }
      />
      {coverage && (
        <Row gap="md" align="flex-end">
          <NumberBox
            fill
            selectTextOnFocus
            label={t('jobs.treatedArea')}
            unit={format.unitOf('area')}
            value={coverage.entry.text}
            error={form.tried && coverage.error}
            onChange={(text) => cover({ area: { text } })}
          />
          <Stack fill>
            <Tick label={t('jobs.moreToDo')} value={coverage.moreToDo} onChange={(moreToDo) => cover({ moreToDo })} />
          </Stack>
        </Row>
      )}
    </Stack>
  );
}
