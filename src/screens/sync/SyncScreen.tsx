import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { useOutbox, useSession } from '../../hooks/useSession';
import { groupByRecord } from './queue';
import { QueueCard } from './QueueCard';
import { SyncSummary } from './SyncSummary';

export function SyncScreen() {
  const { t } = useTranslation();
  const { sync, editor } = useSession();
  const outbox = useOutbox();
  const records = useMemo(() => groupByRecord(outbox), [outbox]);
  const offered = records.filter(({ head }) => head.verdict?.status === 'offered');

  return (
    <Page
      title={t('sync.title')}
      body="list"
      footer={<Button fill icon="sync-outline" label={t('sync.now')} onPress={() => sync.syncAll()} />}
    >
      <CardList
        controls={
          <>
            <Panel>
              <SyncSummary />
            </Panel>
            {offered.length > 0 && (
              <Notice tone="warning" text={t('sync.restored', { count: offered.length })}>
                <Button
                  look="pale"
                  label={t('sync.resendAll')}
                  onPress={() => Promise.all(offered.map(({ latest }) => editor.resend(latest.entityId)))}
                />
              </Notice>
            )}
          </>
        }
        items={records}
        keyOf={({ latest }) => latest.entityId}
        render={(record) => <QueueCard {...record} />}
        empty={<Blank icon="checkmark-done-outline" title={t('sync.emptyTitle')} text={t('sync.emptyText')} />}
      />
    </Page>
  );
}
