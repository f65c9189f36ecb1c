import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { innerCircle } from '../../../../domain/geometry/boundary';
import { planeAround } from '../../../../domain/geometry/plane';
import { isPlan, openFieldIds } from '../../../../domain/jobs/chain';
import { openWork } from '../../../../domain/jobs/todo';
import type { Job } from '../../../../domain/records';
import type { Boundary } from '../../../../domain/records/parts';
import { perObject } from '../../../../domain/remembered';
import { useOpenChains, useSeason, useTable } from '../../../hooks/useFarm';
import { tones } from '../../../theme';
import { chainOf } from '../../jobs/chainOf';
import { jobTitle, stageLooks } from '../../jobs/JobCard';
import { middleOf } from '../scene/shapes';
import type { MapPin } from '../scene/types';
import type { Toggle } from './useShownLayers';

const LABEL_LENGTH = 80;

/** Inside the field, above where its name is written. */
const aboveName = perObject((boundary: Boundary) => {
  const { centre, radiusM } = innerCircle(boundary);
  return planeAround(centre).toPosition([0, radiusM * 0.6]);
});

const placeIn = (boundary: Boundary) => ({
  near: middleOf(boundary),
  get position() {
    return aboveName(boundary);
  },
});

/** Pins for the work still to do, the season's observations and dropped pins, and the way to open each. */
export function useMapPins(toggles: readonly Toggle[]) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [jobs, dropped, fields] = [useOpenChains(), useTable('pin'), useTable('field')];
  const seasonId = useSeason().season?.id;
  const [withJobs, withObservations] = [toggles.includes('jobs'), toggles.includes('observations')];

  const pins = useMemo(() => {
    if (!withJobs && !withObservations) return [];
    function fieldOf(job: Job) {
      const left = isPlan(job) && job.fieldIds.length > 1 ? openFieldIds(job, chainOf(jobs, job)) : [];
      return fields.get(left[0] ?? job.fieldIds[0]);
    }
    const inSeason = jobs.all().filter((job) => job.stage !== 'actual' && job.seasonId === seasonId);
    const work = withJobs ? openWork(inSeason.filter(({ stage }) => stage !== 'observation')) : [];
    const seen = inSeason.filter(
      ({ stage, status }) => stage === 'observation' && (status === 'todo' || status === 'done'),
    );

    const jobPins = [...work, ...(withObservations ? seen : [])].flatMap((job): MapPin[] => {
      const { icon, tone } = stageLooks[job.stage];
      const label = () => `${t(`common.stages.${job.stage}`)}: ${jobTitle(t, job)}`;
      const pin = { id: job.id, icon, label, colour: tones[tone].ink };
      if (job.location) return [{ ...pin, position: job.location.coordinates }];
      const field = fieldOf(job);
      return field ? [Object.assign(placeIn(field.boundary), pin)] : [];
    });
    const notePins = (withObservations ? dropped.all() : []).map(({ id, point, note }): MapPin => ({
      id,
      position: point.coordinates,
      colour: tones.soil.ink,
      label: () => note.slice(0, LABEL_LENGTH) || t('map.pin'),
    }));
    return [...jobPins, ...notePins];
  }, [jobs, dropped, fields, seasonId, withJobs, withObservations, t]);

  const openPin = (id: string) =>
    dropped.get(id) ? navigation.navigate('PinDetail', { pinId: id }) : navigation.navigate('JobDetail', { jobId: id });
  return { pins, openPin };
}
