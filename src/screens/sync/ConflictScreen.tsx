import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { useFormat } from '../../hooks/useFormat';
import { useOutbox, useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { differences } from './differences';
import { groupByRecord, kindOf, nameOf } from './queue';

export function ConflictScreen({
  route: {
    params: { recordId },
  },
}: ScreenProps<{ recordId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspace, editor } = useSession();
  const [queued] = groupByRecord(useOutbox().filter(({ item }) => item.entityId === recordId));
  const view = queued && workspace.view(queued.latest.farmId);
  const format = useFormat(view?.standing.farm);
  const verdict = queued?.head.verdict;

  if (!queued || verdict?.status !== 'conflict') {
    return (
      <Page title={t('sync.conflictTitle')}>
        <Blank icon="checkmark-done-outline" title={t('sync.settled')} />
      </Page>
    );
  }

  const { entity, payload } = queued.latest;
  const { cause, record } = verdict;
  const rival =
    cause === 'rival' && 'stage' in record ? (record.stage === 'actual' ? 'actual' : 'work_order') : undefined;
  const rows = payload ? differences(entity, payload, record, { t, format, view }) : [];
  if (!payload || cause === 'deleted') {
    const [kept, deleted] = [t('sync.kept'), t('sync.deleted')];
    rows.unshift({
      label: kindOf(t, entity, record),
      mine: payload ? kept : deleted,
      theirs: payload ? deleted : kept,
    });
  }
  const choose = (choice: () => Promise<void>) => () => choice().then(navigation.goBack);

  return (
    <Page
      title={t('sync.conflictTitle')}
      subtitle={nameOf(payload ?? record) || kindOf(t, entity, record)}
      footer={
        <>
          <Button fill look="pale" label={t('sync.keepMine')} onPress={choose(() => editor.resend(recordId))} />
          <Button fill look="pale" label={t('sync.takeTheirs')} onPress={choose(() => editor.discard(recordId))} />
          {rival === 'actual' && (
            <Button fill look="pale" label={t('sync.both')} onPress={choose(() => editor.resend(recordId, 'both'))} />
          )}
        </>
      }
    >
      <Notice
        tone="warning"
        title={t(`sync.causes.${cause}`)}
        text={t(rival ? `sync.rival.${rival}` : 'sync.changedAt', {
          name: record.authorName,
          when: format.dateTime(record.updatedAt),
        })}
      />
      {rows.map(({ label, mine, theirs }, index) => (
        <Panel key={index} title={label}>
          <Row gap="md">
            <Fact half label={t('sync.mine')} value={mine} tone="primary" />
            <Fact half label={t('sync.theirs')} value={theirs} tone="info" />
          </Row>
        </Panel>
      ))}
      {!rows.length && <Notice text={t('sync.noDifference')} />}
    </Page>
  );
}
