import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { sumOf } from '../../../domain/lists';
import { Busy } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { ask, flash } from '../../components/prompts';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useOutbox, useSession } from '../../hooks/useSession';
import { explain } from '../../i18n/explain';
import { fileUses, freeSpareFiles, removeDownloads, surveyFiles, type FileSpace } from '../../store/file-space';
import { colours, radii, space, tones } from '../../theme';
import { fileSize } from './file-size';

const inks = { downloads: colours.primary, work: tones.teal.ink, unsent: colours.warning, spare: colours.muted };

/** Files come and go in bursts, and a survey reads every record. */
const SURVEY_DELAY_MS = 300;

/** The space that this account's files take on the device, and the ways to free it. */
export function StoragePanel() {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const held = useStore(session.media.state, (state) => state.held);
  const farms = useStore(session.workspace.state, () => session.workspace.keptFarms.length);
  const outbox = useOutbox();
  const [survey, setSurvey] = useState<{ used?: FileSpace; error?: string }>({});
  useEffect(() => {
    const timer = setTimeout(() => {
      surveyFiles(session).then(
        (used) => setSurvey({ used }),
        (error: unknown) => setSurvey({ error: explain(error) }),
      );
    }, SURVEY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [session, held, farms, outbox]);

  const { used, error } = survey;
  const total = sumOf([...held.values()]);

  async function free(bytes: number, remove: typeof freeSpareFiles) {
    await remove(session);
    flash(t('library.storage.freed', { size: fileSize(format, bytes) }));
  }
  async function askToRemoveDownloads(bytes: number) {
    const question = { title: t('library.storage.removeTitle'), text: t('library.storage.removeText') };
    if (await ask({ ...question, confirm: t('common.remove'), destructive: true })) await free(bytes, removeDownloads);
  }

  return (
    <Panel
      title={t('library.storage.title')}
      icon="folder-outline"
      hint={t('library.storage.hint')}
      aside={<Text kind="strong">{fileSize(format, total)}</Text>}
    >
      {!used && (error ? <Notice tone="error" text={error} /> : <Busy />)}
      {used && (
        <>
          <View style={styles.bar}>
            {fileUses.map((use) => (
              <View key={use} style={{ flexGrow: used[use].bytes, backgroundColor: inks[use] }} />
            ))}
          </View>
          <Stack gap="sm">
            {fileUses.map((use) => (
              <Row key={use} role="group" aria-label={t(`library.storage.uses.${use}`)}>
                <View style={[styles.key, { backgroundColor: inks[use] }]} />
                <Stack fill>
                  <Text kind="small">{t(`library.storage.uses.${use}`)}</Text>
                </Stack>
                <Text kind="label">{fileSize(format, used[use].bytes)}</Text>
              </Row>
            ))}
          </Stack>
          <Row wrap>
            <Button
              fill
              look="pale"
              label={t('library.storage.free')}
              disabled={!used.spare.fileKeys.length}
              onPress={() => free(used.spare.bytes, freeSpareFiles)}
            />
            <Button
              fill
              look="pale"
              label={t('library.storage.remove')}
              disabled={!used.downloads.fileKeys.length}
              onPress={() => askToRemoveDownloads(used.downloads.bytes)}
            />
          </Row>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: space.md,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: tones.neutral.tint,
  },
  key: { width: space.md, height: space.md, borderRadius: radii.round },
});
