import { useTranslation } from 'react-i18next';
import { farmTotal, yieldsByCrop, type FieldEconomics, type MoneyFigure } from '../../../domain/money/economics';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { useFarm } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { MarginTable } from './MarginTable';
import { useEconomicsFormat } from './useEconomicsFormat';

export function FarmFigures({ fields, onBudget }: { fields: FieldEconomics[]; onBudget(): void }) {
  const { t } = useTranslation();
  const { can } = useFarm();
  const format = useFormat();
  const show = useEconomicsFormat();
  const yields = yieldsByCrop(fields);

  function figureOf(name: MoneyFigure) {
    const { sum, areaHa, fieldCount } = farmTotal(fields, name);
    const partial = sum && fieldCount < fields.length;
    return {
      sum,
      areaHa,
      note: partial ? t('economics.someFields', { some: fieldCount, all: fields.length }) : undefined,
    };
  }

  return (
    <>
      <Panel
        icon="cash-outline"
        title={t('economics.grossMargin')}
        hint={t('economics.farmHint')}
        aside={<Pill label={format.area(figureOf('costToDate').areaHa)} />}
      >
        <MarginTable figureOf={figureOf} />
        {can('editFinance') && fields.some((each) => !each.plannedMargin) && (
          <Button look="pale" icon="create-outline" label={t('economics.enterBudgets')} onPress={onBudget} />
        )}
      </Panel>
      <Panel
        icon="leaf-outline"
        title={t('economics.yield')}
        hint={yields.length ? undefined : t('economics.noYields')}
      >
        {yields.length > 0 && (
          <Row wrap gap="md">
            {yields.map(({ crop, yieldTHa, areaHa }) => (
              <Fact
                key={crop ?? ''}
                half
                label={`${crop ?? t('economics.noCrop')} · ${format.measure('area', areaHa, 1)}`}
                value={show.yield(yieldTHa, crop)}
              />
            ))}
          </Row>
        )}
      </Panel>
    </>
  );
}
