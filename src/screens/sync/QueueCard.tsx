import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListCard';
import { Panel } from '../../components/Panel';
import { SyncPill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';
import { explainProblem } from '../../i18n/explain';
import { openFarm } from '../../navigation/open-farm';
import { placeToMend } from './mend';
import { kindOf, nameOf, type QueuedRecord } from './queue';
import { SyncNotice } from './SyncNotice';

const icons = { create: 'add-circle-outline', update: 'create-outline', delete: 'trash-outline' } as const;

export function QueueCard({ head, latest }: QueuedRecord) {
  const { t } = useTranslation();
  const format = useFormat();
  const { workspace } = useSession();
  const { farmId, entity, entityId, op } = latest;
  const view = workspace.view(farmId);
  const content = latest.payload ?? view?.replica.map(entity).byId.get(entityId);
  const title = [kindOf(t, entity, content), nameOf(content)].filter(Boolean).join(': ');
  const isMember = workspace.profile.memberships.some((membership) => membership.farmId === farmId);
  const mendAt = head.verdict?.status === 'rejected' && isMember && op !== 'delete' ? placeToMend(latest) : undefined;

  return (
    <Panel>
      <ListRow
        icon={icons[op]}
        tone="neutral"
        title={title}
        subtitle={[view?.standing.farm.name, t(`sync.ops.${op}`, { when: format.dateTime(latest.savedAt) })]
          .filter(Boolean)
          .join('\n')}
      >
        {!head.verdict && <SyncPill state="pending" />}
      </ListRow>
      {head.lastError && (
        <Text kind="small" colour="soft">
          {t('sync.attempts', { count: head.attempts })} {explainProblem(head.lastError)}
        </Text>
      )}
      <SyncNotice recordId={entityId} />
      {mendAt && (
        <Button
          look="pale"
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => openFarm(workspace, farmId, mendAt)}
        />
      )}
    </Panel>
  );
}
