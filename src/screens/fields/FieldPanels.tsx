import type { Field } from '../../../domain/records';
import { useSeason } from '../../hooks/useFarm';
import { FieldRestrictionsPanel } from '../audit/FieldRestrictionsPanel';
import { DocumentsPanel } from '../documents/DocumentsPanel';
import { FieldEconomicsPanel } from '../economics/FieldEconomicsPanel';
import { FieldLayersPanel } from '../layers/FieldLayersPanel';
import { CroppingPanel } from './CroppingPanel';
import { FieldJobs } from './FieldJobs';

/** All that is known of a field, on its own screen and in the map's sheet. */
export function FieldPanels({ field }: { field: Field }) {
  const { season } = useSeason();
  return (
    <>
      <FieldRestrictionsPanel fieldId={field.id} />
      <CroppingPanel field={field} />
      {season && <FieldEconomicsPanel field={field} seasonId={season.id} />}
      {season && <FieldJobs field={field} season={season} />}
      <FieldLayersPanel field={field} />
      <DocumentsPanel fieldId={field.id} />
    </>
  );
}
