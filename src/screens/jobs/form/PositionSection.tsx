import { memo } from 'react';
import type { GeoPoint } from '../../../../domain/records/parts';
import { useTable } from '../../../hooks/useFarm';
import { fieldUnder } from '../../scouting/fieldUnder';
import { PositionPanel } from '../../scouting/PositionPanel';
import { sameDetails, type JobDetails } from './details';

export const PositionSection = memo(function PositionSection({ form, locate }: { form: JobDetails; locate: boolean }) {
  const fields = useTable('field');
  const { fieldIds, location } = form.values;

  function place(point: GeoPoint | null) {
    const [before, now] = [location, point].map((each) => each && fieldUnder(fields, each)?.id);
    const followsPosition = fieldIds.every((id) => id === before);
    form.set({ location: point, fieldIds: now && followsPosition ? [now] : fieldIds });
  }

  /** An observation is often written up at the house, and must not be placed there. */
  function placeIfOnSite(point: GeoPoint) {
    const field = fieldUnder(fields, point);
    if (field && (!fieldIds.length || fieldIds.includes(field.id))) place(point);
  }

  return <PositionPanel optional value={location} onChange={place} onFound={locate ? placeIfOnSite : undefined} />;
}, sameDetails);
