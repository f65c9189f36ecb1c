import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { stages, type Stage } from '../../../domain/records/job';
import { Blank } from '../../components/Blank';
import { FloatingButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Chip, ChipStrip } from '../../components/Chip';
import { TabStrip } from '../../components/TabStrip';
import { toggled } from '../../components/Tick';
import { useTable } from '../../hooks/useFarm';
import { TabPage } from '../../navigation/TabPage';
import { JobCard } from './JobCard';

const tabs = ['todo', 'done', 'draft'] as const;

export function JobsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const table = useTable('job');
  const [tab, setTab] = useState<(typeof tabs)[number]>('todo');
  const [chosen, setChosen] = useState<Stage[]>([]);
  const jobs = useMemo(
    () =>
      table
        .all()
        .filter((job) => job.status === tab && (!chosen.length || chosen.includes(job.stage)))
        .sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
    [table, tab, chosen],
  );

  return (
    <TabPage
      title={t('common.tabs.jobs')}
      body="list"
      floating={<FloatingButton label={t('jobs.new')} onPress={() => navigation.navigate('JobEditor', {})} />}
    >
      <CardList
        controls={
          <>
            <TabStrip
              tabs={tabs.map((value) => ({ value, label: t(`common.statuses.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
            <ChipStrip>
              {stages.map((stage) => (
                <Chip
                  key={stage}
                  label={t(`common.stages.${stage}`)}
                  chosen={chosen.includes(stage)}
                  onPress={() => setChosen(toggled(chosen, stage))}
                />
              ))}
            </ChipStrip>
          </>
        }
        items={jobs}
        keyOf={(job) => job.id}
        render={(job) => <JobCard job={job} />}
        empty={<Blank icon="clipboard-outline" title={t('jobs.empty')} text={t('jobs.emptyText')} />}
      />
    </TabPage>
  );
}
