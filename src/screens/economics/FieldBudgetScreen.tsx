import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { derivedId } from '../../../domain/ids';
import { fieldEconomics, type FieldEconomics } from '../../../domain/money/economics';
import { financeTag } from '../../../domain/rules/finance';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { flash } from '../../components/prompts';
import { TabStrip } from '../../components/TabStrip';
import { NumberBox } from '../../components/TextBox';
import { useFarm, useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../navigation/types';
import { SyncNotice } from '../sync/SyncNotice';
import { FieldEconomicsPanel } from './FieldEconomicsPanel';
import { MarginTable } from './MarginTable';
import { useBudgetForm } from './useBudgetForm';
import { useFieldEconomics } from './useFieldEconomics';

export function FieldBudgetScreen({ route: { params } }: ScreenProps<{ fieldId: string; seasonId: string }>) {
  const { t } = useTranslation();
  const { can } = useFarm();
  const figures = useFieldEconomics(params.seasonId).get(params.fieldId);
  if (figures && can('editFinance')) return <BudgetForm figures={figures} seasonId={params.seasonId} />;
  return (
    <Page title={figures?.field.name ?? t('economics.title')}>
      {figures ? (
        <FieldEconomicsPanel field={figures.field} seasonId={params.seasonId} />
      ) : (
        <Blank icon="cash-outline" title={t('common.gone')} />
      )}
    </Page>
  );
}

function BudgetForm({ figures: { field, crop, costToDate }, seasonId }: { figures: FieldEconomics; seasonId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { save } = useFarm();
  const season = useTable('season').get(seasonId);
  const target = { fieldId: field.id, seasonId };
  const [opened] = useState(useTable('fieldFinance').tagged(financeTag(target))[0]);
  const form = useBudgetForm(field, crop, opened);
  const release = useLeaveGuard(form.changed);
  const id = opened?.id ?? derivedId(field.id, seasonId);
  const result = fieldEconomics(field, seasonId, { finance: form.amounts, cost: costToDate });

  async function submit() {
    if (!form.validate()) return;
    if (form.changed) {
      await save('fieldFinance', { id, version: opened?.version ?? 0, ...target, ...form.amounts });
      flash(t('economics.saved'));
    }
    release();
    navigation.goBack();
  }

  return (
    <Page
      title={field.name}
      subtitle={[season?.name, crop, format.area(field.areaHa)].filter(Boolean).join(' · ')}
      footer={
        <>
          <Button fill look="pale" label={t('common.cancel')} onPress={navigation.goBack} />
          <Button fill label={t('common.save')} onPress={submit} />
        </>
      }
    >
      <SyncNotice recordId={id} />
      <TabStrip
        value={form.basis}
        onChange={form.setBasis}
        tabs={[
          { value: 'total', label: t('economics.wholeField') },
          { value: 'perArea', label: t(`economics.perArea.${format.unitSystem}`) },
        ]}
      />
      <Panel icon="calculator-outline" title={t('economics.budget')}>
        <NumberBox label={t('economics.figures.plannedRevenue')} {...form.bind('plannedRevenue')} />
        <NumberBox label={t('economics.figures.plannedCost')} {...form.bind('plannedCost')} />
      </Panel>
      <Panel icon="leaf-outline" title={t('economics.harvest')}>
        <NumberBox label={t('economics.yield')} hint={t('economics.yieldHint')} {...form.bind('yieldTHa')} />
        <NumberBox label={t('economics.figures.actualRevenue')} {...form.bind('actualRevenue')} />
      </Panel>
      <Panel icon="cash-outline" title={t('economics.grossMargin')} hint={t('economics.costHint')}>
        <MarginTable figureOf={(name) => ({ sum: result[name], areaHa: field.areaHa })} />
      </Panel>
    </Page>
  );
}
