import { useTranslation } from 'react-i18next';
import { pointInside } from '../../../domain/geometry/boundary';
import type { Job } from '../../../domain/records';
import { flash } from '../../components/prompts';
import { useTable } from '../../hooks/useFarm';
import { useConfirmEntry } from '../audit/useConfirmEntry';
import { openDirections } from './directions';

/** Starts directions to a job's point, or else into the field named or its first. It asks first if entry is barred. */
export function useNavigateTo() {
  const { t } = useTranslation();
  const fields = useTable('field');
  const confirmEntry = useConfirmEntry();
  return async (job: Pick<Job, 'location' | 'fieldIds'>, fieldId?: string): Promise<void> => {
    const fieldIds = fieldId && !job.location ? [fieldId] : job.fieldIds;
    const [field] = fields.pick(fieldIds);
    const destination = job.location?.coordinates ?? (field && pointInside(field.boundary));
    if (!destination) return flash(t('map.nowhereToGo'), 'warning');
    if (!(await confirmEntry(fieldIds))) return;
    await openDirections(destination).catch(() => flash(t('map.noNavigationApp'), 'error'));
  };
}
