import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Field } from '../../../domain/records';
import { financeTag } from '../../../domain/rules/finance';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { Panel } from '../../components/Panel';
import { SyncPill } from '../../components/Pill';
import { useFarm, useTable } from '../../hooks/useFarm';
import { SyncNotice } from '../sync/SyncNotice';
import { MarginTable } from './MarginTable';
import { useEconomicsFormat } from './useEconomicsFormat';
import { useFieldEconomics } from './useFieldEconomics';

/** A field's yield, budget, cost to date and gross margins. Staff see the yield alone. */
export function FieldEconomicsPanel({ field, seasonId }: { field: Field; seasonId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useFarm();
  const show = useEconomicsFormat();
  const finances = useTable('fieldFinance');
  const figures = useFieldEconomics(seasonId).get(field.id);
  if (!figures) return null;

  const { yieldTHa, crop, finance } = figures;
  const fromLayer = yieldTHa !== null && yieldTHa !== finance?.yieldTHa;
  const harvest = (
    <Fact label={t(fromLayer ? 'economics.yieldFromMap' : 'economics.yield')} value={show.yield(yieldTHa, crop)} />
  );
  if (!can('seeMoney')) return yieldTHa === null ? null : <Panel>{harvest}</Panel>;

  const target = { fieldId: field.id, seasonId };
  const [row] = finances.tagged(financeTag(target));
  return (
    <Panel
      icon="cash-outline"
      title={t('economics.title')}
      aside={row && <SyncPill state={finances.syncState(row.id)} />}
    >
      {row && <SyncNotice recordId={row.id} />}
      <MarginTable figureOf={(name) => ({ sum: figures[name], areaHa: field.areaHa })} />
      {harvest}
      {can('editFinance') && (
        <Button
          look="pale"
          icon="create-outline"
          label={t('economics.budgetAndHarvest')}
          onPress={() => navigation.navigate('FieldBudget', target)}
        />
      )}
    </Panel>
  );
}
