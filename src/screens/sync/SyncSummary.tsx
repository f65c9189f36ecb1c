import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListCard';
import { useFormat } from '../../hooks/useFormat';
import { useProfile, useSyncStatus } from '../../hooks/useSession';
import { explainProblem } from '../../i18n/explain';

const looks = {
  attention: { icon: 'alert-circle-outline', tone: 'error' },
  offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
  failing: { icon: 'warning-outline', tone: 'warning' },
  syncing: { icon: 'sync-outline', tone: 'info' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
} as const;

export function SyncSummary({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const status = useSyncStatus();
  const last = useProfile(({ syncedAt }) => Object.values(syncedAt).sort().at(-1));
  const lines = [
    status.kind === 'failing' && explainProblem(status.problem),
    status.kind !== 'attention' && status.count > 0 && t('sync.waiting', { count: status.count }),
    last ? t('sync.lastSynced', { when: format.dateTime(last) }) : t('sync.neverSynced'),
  ];
  const title =
    status.kind === 'attention' ? t('sync.strip.attention', { count: status.count }) : t(`sync.status.${status.kind}`);
  return (
    <ListRow {...looks[status.kind]} title={title} subtitle={lines.filter(Boolean).join('\n')} onPress={onPress} />
  );
}
