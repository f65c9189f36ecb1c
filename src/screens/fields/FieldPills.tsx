import { useTranslation } from 'react-i18next';
import type { Field } from '../../../domain/records';
import type { Restriction } from '../../../domain/spray/restrictions';
import { Row } from '../../components/Layout';
import { Pill, SyncPill } from '../../components/Pill';
import { useTable } from '../../hooks/useFarm';
import { RestrictionPills } from '../audit/RestrictionPills';

/** Whatever is out of the ordinary about a field. An active, synced, open field has nothing. */
export function FieldPills({ field, restriction }: { field: Field; restriction?: Restriction }) {
  const { t } = useTranslation();
  const syncState = useTable('field').syncState(field.id);
  if (field.status === 'active' && syncState === 'synced' && !restriction) return null;
  return (
    <Row wrap gap="xs">
      {field.status !== 'active' && <Pill label={t(`common.statuses.${field.status}`)} />}
      <SyncPill state={syncState} />
      <RestrictionPills restriction={restriction} />
    </Row>
  );
}
