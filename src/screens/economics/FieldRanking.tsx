import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { jobsDueByField } from '../../../domain/jobs/todo';
import type { FieldEconomics } from '../../../domain/money/economics';
import { financeTag } from '../../../domain/rules/finance';
import { byName, matcher } from '../../../domain/search';
import { Blank } from '../../components/Blank';
import { CardList } from '../../components/CardList';
import { Chip, ChipStrip } from '../../components/Chip';
import { Fact } from '../../components/Fact';
import { Row, Stack } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { Pill, SyncPill } from '../../components/Pill';
import { SearchBox } from '../../components/TextBox';
import { useTable, useToday } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { useEconomicsFormat } from './useEconomicsFormat';

const orders = ['name', 'actualMargin', 'plannedMargin', 'costToDate', 'yield'] as const;
type Order = (typeof orders)[number];

/** Fields are compared per area, highest first. Those without the figure come last. */
function scoreOf(figures: FieldEconomics, order: Order): number {
  if (order === 'name') return 0;
  if (order === 'yield') return figures.yieldTHa ?? -1;
  const sum = figures[order];
  return sum ? sum.amount / figures.field.areaHa : -Number.MAX_VALUE;
}

interface Props {
  fields: FieldEconomics[];
  seasonId: string;
}

export function FieldRanking({ fields, seasonId }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<Order>('name');
  const jobs = useTable('job');
  const today = useToday();
  const due = useMemo(() => jobsDueByField(jobs.counted(), today), [jobs, today]);
  const ranked = useMemo(
    () => [...fields].sort((a, b) => scoreOf(b, order) - scoreOf(a, order) || byName(a.field, b.field)),
    [fields, order],
  );
  const matches = matcher(query);
  const labelOf = (each: Order) =>
    each === 'name' ? t('common.name') : each === 'yield' ? t('economics.yield') : t(`economics.figures.${each}`);

  return (
    <CardList
      items={ranked.filter(({ field, crop }) => matches(`${field.name} ${crop ?? ''}`))}
      keyOf={({ field }) => field.id}
      render={(figures) => <FieldCard figures={figures} jobsDue={due.get(figures.field.id) ?? 0} seasonId={seasonId} />}
      empty={<Blank icon="search-outline" title={t('common.noMatches')} text={t('catalogue.noMatchesText')} />}
      controls={
        <>
          <SearchBox label={t('economics.search')} value={query} onChange={setQuery} />
          <ChipStrip>
            {orders.map((each) => (
              <Chip
                key={each}
                role="radio"
                icon={each === order ? 'swap-vertical' : undefined}
                label={labelOf(each)}
                chosen={each === order}
                onPress={() => setOrder(each)}
              />
            ))}
          </ChipStrip>
        </>
      }
    />
  );
}

function FieldCard({ figures, jobsDue, seasonId }: { figures: FieldEconomics; jobsDue: number; seasonId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const show = useEconomicsFormat();
  const finances = useTable('fieldFinance');
  const { field, crop, yieldTHa, costToDate } = figures;
  const target = { fieldId: field.id, seasonId };
  const state = finances.syncState(finances.tagged(financeTag(target))[0]?.id ?? '');
  return (
    <ListCard
      title={field.name}
      subtitle={[crop, format.area(field.areaHa)].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('FieldBudget', target)}
    >
      <Stack fill gap="sm">
        <Row wrap>
          <Fact half label={t('economics.yield')} value={show.yield(yieldTHa, crop)} />
          <Fact half label={t('economics.figures.costToDate')} value={show.cost(costToDate, field.areaHa)} />
          {(['plannedMargin', 'actualMargin'] as const).map((name) => (
            <Fact
              key={name}
              half
              label={t(`economics.figures.${name}`)}
              tone={(figures[name]?.amount ?? 0) < 0 ? 'error' : undefined}
              value={show.margin(figures[name], field.areaHa)}
            />
          ))}
        </Row>
        {(jobsDue > 0 || !costToDate.complete || state !== 'synced') && (
          <Row wrap>
            {jobsDue > 0 && <Pill tone="info" icon="time-outline" label={t('economics.jobsDue', { count: jobsDue })} />}
            {!costToDate.complete && (
              <Pill tone="warning" icon="warning-outline" label={t('economics.incompleteTitle')} />
            )}
            <SyncPill state={state} />
          </Row>
        )}
      </Stack>
    </ListCard>
  );
}
