import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ask } from '../../components/prompts';
import { useSession } from '../../hooks/useSession';
import { explainProblem } from '../../i18n/explain';

/** Why a record's change waits for the user, and what they can do. Nothing while it does not. */
export function SyncNotice({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspace, editor } = useSession();
  const verdict = useStore(
    workspace.state,
    () => workspace.outbox.entriesFor(recordId).find((entry) => entry.verdict)?.verdict,
  );
  if (!verdict) return null;

  if (verdict.status === 'conflict') {
    return (
      <Notice tone="warning" text={t(`sync.causes.${verdict.cause}`)}>
        <Button look="pale" label={t('sync.review')} onPress={() => navigation.navigate('Conflict', { recordId })} />
      </Notice>
    );
  }

  async function discard() {
    if (
      await ask({
        title: t('sync.discardTitle'),
        text: t('sync.discardText'),
        confirm: t('common.discard'),
        destructive: true,
      })
    )
      await editor.discard(recordId);
  }
  const rejected = verdict.status === 'rejected';
  return (
    <Notice
      tone={rejected ? 'error' : 'warning'}
      title={rejected ? t('sync.state.failed') : undefined}
      text={rejected ? explainProblem(verdict.error) : t('sync.offered')}
    >
      <Row wrap>
        <Button fill look="paleDanger" label={t('common.discard')} onPress={discard} />
        <Button
          fill
          look="pale"
          label={rejected ? t('common.retry') : t('sync.resend')}
          onPress={() => editor.resend(recordId)}
        />
      </Row>
    </Notice>
  );
}
