import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { byName } from '../../../../domain/search';
import { Chip } from '../../../components/Chip';
import { Choice } from '../../../components/Choice';
import { Labelled } from '../../../components/Labelled';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Panel } from '../../../components/Panel';
import { useTable } from '../../../hooks/useFarm';
import { stageLooks } from '../looks';
import type { JobFormState } from './useJobForm';
import { withTemplate } from './values';

export function TypeSection({ form: { values, tools, set } }: { form: JobFormState }) {
  const { t } = useTranslation();
  const templates = useTable('template');
  const applied = templates.get(values.templateId);
  const leftOut = applied?.lines.flatMap((line) => (tools.products.get(line.productId) ? [] : line.productName)) ?? [];
  const options = useMemo(
    () =>
      [...templates.all()].sort(byName).map(({ id, name, lines }) => ({
        value: id,
        label: name,
        detail: lines.map((line) => line.productName).join(' + '),
      })),
    [templates],
  );

  function apply(id: string) {
    const template = templates.get(id);
    if (template) set(withTemplate(tools, values, template, applied));
  }

  return (
    <Panel>
      <Labelled label={t('jobs.type')}>
        <Row wrap role="radiogroup" aria-label={t('jobs.type')} style={styles.chips}>
          {tools.stages.map((stage) => (
            <Chip
              key={stage}
              role="radio"
              icon={stageLooks[stage].icon}
              label={t(`common.stages.${stage}`)}
              chosen={stage === values.stage}
              onPress={() => set({ stage, stageChosen: true })}
            />
          ))}
        </Row>
      </Labelled>
      {options.length > 0 && (
        <Choice
          label={t('jobs.template')}
          placeholder={t('jobs.chooseTemplate')}
          options={options}
          value={values.templateId}
          onChange={apply}
        />
      )}
      {leftOut.length > 0 && <Notice tone="warning" text={t('jobs.leftOut', { names: leftOut.join(', ') })} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
