import { useTranslation } from 'react-i18next';
import type { Membership } from '../../../../domain/account';
import { can } from '../../../../domain/permissions';
import { IconButton } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { Pill } from '../../../components/Pill';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useOutbox, useProfile, useSession } from '../../../hooks/useSession';
import { openFarm } from '../../../navigation/open-farm';
import { countRecords } from '../../../sync/status';
import { RolePill } from '../../farm/roles';

export function FarmCard({ membership: { farm, role } }: { membership: Membership }) {
  const { t } = useTranslation();
  const { workspace } = useSession();
  const format = useFormat();
  const syncedAt = useProfile((profile) => profile.syncedAt[farm.id]);
  const isOpen = useProfile((profile) => profile.currentFarmId === farm.id);
  const unsent = countRecords(useOutbox().filter(({ item }) => item.farmId === farm.id));
  const [open] = useAction(() => openFarm(workspace, farm.id));
  return (
    <ListCard
      icon={syncedAt ? 'home-outline' : 'cloud-download-outline'}
      tone={syncedAt ? 'primary' : 'neutral'}
      title={farm.name}
      subtitle={
        syncedAt ? t('account.picker.synced', { when: format.dateTime(syncedAt) }) : t('account.picker.notHere')
      }
      onPress={open}
      aside={
        can(role, 'adviseClients') && (
          <IconButton
            icon="stats-chart-outline"
            label={t('farm.overview.title')}
            onPress={() => openFarm(workspace, farm.id, { name: 'Overview', params: undefined })}
          />
        )
      }
    >
      <RolePill role={role} />
      {isOpen && <Pill tone="success" icon="checkmark" label={t('account.picker.openNow')} />}
      {unsent > 0 && (
        <Pill tone="warning" icon="cloud-upload-outline" label={t('account.picker.unsent', { count: unsent })} />
      )}
    </ListCard>
  );
}
