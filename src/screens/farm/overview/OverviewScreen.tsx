import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { sumBy } from '../../../../domain/lists';
import { areaByCrop, summariseWork } from '../../../../domain/overview';
import { Chip, ChipStrip } from '../../../components/Chip';
import { FigureCard } from '../../../components/FigureCard';
import { Row } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { useFarm, useSeason, useTable, useToday } from '../../../hooks/useFarm';
import { useFormat } from '../../../hooks/useFormat';
import { ContactsPanel } from './ContactsPanel';
import { CropsPanel } from './CropsPanel';
import { JobsPanel } from './JobsPanel';
import { LayersPanel } from './LayersPanel';

/** A grower at a glance, for the adviser who is about to call or visit. */
export function OverviewScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { farm } = useFarm();
  const { season, seasons, chooseSeason } = useSeason();
  const today = useToday();
  const [fields, jobs] = [useTable('field'), useTable('job')];
  const seasonId = season?.id ?? '';
  const crops = useMemo(() => areaByCrop(fields.counted(), seasonId), [fields, seasonId]);
  const work = useMemo(() => summariseWork(jobs.counted(), today), [jobs, today]);
  const total = (figure: 'areaHa' | 'fieldCount') => sumBy(crops, (crop) => crop[figure]);

  return (
    <Page title={t('farm.overview.title')} subtitle={farm.name}>
      <Row wrap gap="md" align="stretch">
        <FigureCard
          icon="map-outline"
          label={t('farm.overview.area')}
          value={format.measure('area', total('areaHa'), total('areaHa') < 100 ? 1 : 0)}
        />
        <FigureCard
          icon="grid-outline"
          tone="soil"
          label={t('farm.overview.fields')}
          value={format.number(total('fieldCount'))}
        />
        <FigureCard
          icon="clipboard-outline"
          tone="teal"
          label={t('common.statuses.todo')}
          value={format.number(work.open.length)}
        />
        <FigureCard
          icon="alarm-outline"
          tone={work.overdue ? 'error' : 'neutral'}
          label={t('farm.overview.overdueJobs')}
          value={format.number(work.overdue)}
        />
      </Row>
      <ContactsPanel />
      <CropsPanel crops={crops} totalHa={total('areaHa')}>
        {seasons.length > 1 && (
          <ChipStrip>
            {seasons.map(({ id, name }) => (
              <Chip key={id} role="radio" label={name} chosen={id === seasonId} onPress={() => chooseSeason(id)} />
            ))}
          </ChipStrip>
        )}
      </CropsPanel>
      <JobsPanel list="due" jobs={work.open} />
      <JobsPanel list="recent" jobs={work.recent} />
      <LayersPanel kind="yield" />
      <LayersPanel kind="sampling" />
    </Page>
  );
}
