import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listTabs, type ListTab } from '../../../domain/jobs/list';
import type { Stage } from '../../../domain/records/job';
import { Blank, Busy } from '../../components/Blank';
import { Button, FloatingButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Chip, ChipStrip } from '../../components/Chip';
import { InSteps } from '../../components/InSteps';
import { TabStrip } from '../../components/TabStrip';
import { SearchBox } from '../../components/TextBox';
import { toggled } from '../../components/Tick';
import { TabPage } from '../../navigation/TabPage';
import { JobSheets } from './actions/JobSheets';
import type { JobSheet } from './actions/useJobActions';
import { SwipeJobCard } from './list/SwipeJobCard';
import { useJobList } from './list/useJobList';
import { UnfinishedCard } from './unfinished/UnfinishedCard';

/** The last chip is off a phone's edge, so under To-do it is the one that finds nothing there. */
const chipsUnder = (tab: ListTab): Stage[] =>
  tab === 'todo'
    ? ['recommendation', 'work_order', 'observation', 'actual']
    : ['recommendation', 'work_order', 'actual', 'observation'];

export function JobsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState<ListTab>('todo');
  const [stages, setStages] = useState<Stage[]>([]);
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<JobSheet | null>(null);
  const [searching, setSearching] = useState(false);
  const { byTab, stageCounts, textOf } = useJobList(tab, stages, useDeferredValue(query));
  // The words of thousands of jobs are gathered between the tap on the search box and the first key.
  const toGather = useDeferredValue(searching && !query ? byTab[tab] : undefined);

  function showAll() {
    setStages([]);
    setQuery('');
  }

  return (
    <TabPage
      title={t('common.tabs.jobs')}
      body="list"
      floating={<FloatingButton label={t('jobs.new')} onPress={() => navigation.navigate('JobEditor', {})} />}
    >
      <CardList
        controls={
          <>
            <UnfinishedCard />
            <SearchBox
              label={t('jobs.list.search')}
              value={query}
              onChange={setQuery}
              onFocus={() => setSearching(true)}
              onBlur={() => setSearching(false)}
            />
            <TabStrip
              tabs={listTabs.map((value) => ({
                value,
                label: t(`common.statuses.${value}`),
                count: byTab[value]?.length,
              }))}
              value={tab}
              onChange={setTab}
            />
            <ChipStrip>
              {chipsUnder(tab).map((stage) => (
                <Chip
                  key={stage}
                  label={t(`common.stages.${stage}`)}
                  count={byTab[tab] && stageCounts[stage]}
                  chosen={stages.includes(stage)}
                  onPress={() => setStages(toggled(stages, stage))}
                />
              ))}
            </ChipStrip>
          </>
        }
        items={byTab[tab] ?? []}
        keyOf={(job) => job.id}
        render={(job) => <SwipeJobCard job={job} openSheet={setSheet} />}
        empty={
          !byTab[tab] ? (
            <Busy />
          ) : stages.length || query ? (
            <Blank icon="search-outline" tone="neutral" title={t('common.noMatches')} text={t('jobs.list.noMatches')}>
              <Button look="pale" label={t('jobs.list.showAll')} onPress={showAll} />
            </Blank>
          ) : (
            <Blank
              icon="clipboard-outline"
              title={t(`jobs.list.empty.${tab}`)}
              text={t(`jobs.list.emptyText.${tab}`)}
            />
          )
        }
      />
      {toGather && <InSteps items={toGather} atATime={500} work={textOf} />}
      <JobSheets sheet={sheet} onChange={setSheet} />
    </TabPage>
  );
}
