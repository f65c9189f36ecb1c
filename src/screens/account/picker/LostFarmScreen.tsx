import { useNavigation } from '@react-navigation/native';
import { strToU8, zipSync } from 'fflate';
import { useTranslation } from 'react-i18next';
import { fileKeysOf } from '../../../../domain/rules';
import { Blank } from '../../../components/Blank';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { ListCard } from '../../../components/ListCard';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { ask } from '../../../components/prompts';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../hooks/useServices';
import { useOutbox, useProfile, useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/types';
import { forgetLostFarm } from '../../../sync/account';
import { groupByRecord, kindOf, nameOf } from '../../sync/queue';

/** The work that never reached a farm before the user lost their place on it. */
export function LostFarmScreen({ route }: ScreenProps<{ farmId: string }>) {
  const { farmId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const { workspace, media } = useSession();
  const farm = useProfile(({ lost }) => lost.find((membership) => membership.farmId === farmId)?.farm);
  const format = useFormat(farm);
  const unsent = groupByRecord(useOutbox().filter(({ item }) => item.farmId === farm?.id)).map(({ latest }) => latest);

  async function saveCopy() {
    const contents: Record<string, Uint8Array> = { 'records.json': strToU8(JSON.stringify(unsent, null, 2)) };
    for (const fileKey of unsent.flatMap(({ entity, payload }) => fileKeysOf(entity, payload))) {
      if (media.isWaiting(fileKey)) contents[`files/${fileKey}`] = await media.bytes(fileKey);
    }
    await files.share('unsent-work.zip', zipSync(contents, { level: 0 }), 'application/zip');
  }

  async function discard() {
    const question = { title: t('account.lost.discardTitle'), text: t('account.lost.discardText') };
    if (!(await ask({ ...question, confirm: t('common.discard'), destructive: true }))) return;
    await forgetLostFarm(workspace, farmId);
    navigation.goBack();
  }

  return (
    <Page
      title={t('account.lost.unsent')}
      subtitle={farm?.name}
      body="list"
      footer={
        farm && (
          <>
            <Button fill look="paleDanger" label={t('account.lost.discard')} onPress={discard} />
            <Button fill label={t('account.lost.saveCopy')} onPress={saveCopy} />
          </>
        )
      }
    >
      <CardList
        items={unsent}
        keyOf={({ entityId }) => entityId}
        controls={
          farm && (
            <Notice tone="warning" title={t('account.lost.title', { name: farm.name })} text={t('account.lost.text')} />
          )
        }
        render={({ entity, payload, savedAt }) => (
          <ListCard
            icon="document-text-outline"
            tone="neutral"
            title={[kindOf(t, entity, payload), nameOf(payload)].filter(Boolean).join(': ')}
            subtitle={format.dateTime(savedAt)}
          />
        )}
        empty={<Blank icon="cloud-done-outline" title={t('account.lost.nothing')} />}
      />
    </Page>
  );
}
