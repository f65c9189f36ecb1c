import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { paperOf } from '../../../domain/library';
import type { FarmDocument } from '../../../domain/records';
import { mayEditDocument } from '../../../domain/rules/document';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { SyncPill } from '../../components/Pill';
import { ask, flash } from '../../components/prompts';
import { Sheet } from '../../components/Sheet';
import { Tick } from '../../components/Tick';
import { useAction } from '../../hooks/useAction';
import { useFarm, useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { fileSize } from '../library/file-size';
import { useCopy } from '../library/useCopy';
import { SyncNotice } from '../sync/SyncNotice';
import { useTieName } from './document-looks';

interface Props {
  document: FarmDocument;
  onClose(): void;
  onDeleted?(): void;
}

/** A document's details, and all that can be done with it besides reading it. */
export function DocumentOptions({ document, onClose, onDeleted = onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { files } = useServices();
  const { media } = useSession();
  const { actor, remove } = useFarm();
  const tieName = useTieName();
  const papers = [paperOf(document)];
  const { state, fraction } = useCopy(papers);
  const [setKept] = useAction((kept: boolean) => (kept ? media.copies.keep(papers) : media.copies.release(papers)));
  const syncState = useTable('document').syncState(document.id);
  const { id, title, fileKey, fileName, mimeType } = document;
  // A sheet would cover the screen that it leads to.
  if (!useIsFocused()) return null;

  function edit() {
    onClose();
    navigation.navigate('DocumentEditor', { documentId: id });
  }
  async function askToDelete() {
    const question = { title: t('library.documents.deleteTitle'), text: t('library.documents.deleteText', { title }) };
    if (!(await ask({ ...question, confirm: t('common.delete'), destructive: true }))) return;
    await remove('document', id);
    onDeleted();
    flash(t('library.documents.deleted'));
  }
  const share = async () => files.share(fileName || title, await media.bytes(fileKey), mimeType);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {mayEditDocument(actor, document) && (
            <>
              <Button fill look="paleDanger" label={t('common.delete')} onPress={askToDelete} />
              <Button fill look="pale" label={t('common.edit')} onPress={edit} />
            </>
          )}
          <Button fill icon="share-outline" label={t('common.share')} onPress={share} />
        </>
      }
    >
      <SyncPill state={syncState} />
      <SyncNotice recordId={id} />
      <Panel>
        <Row wrap gap="md">
          <Fact
            half
            label={t('library.documents.category')}
            value={t(`library.documents.categories.${document.category}`)}
          />
          <Fact half label={t('library.documents.tiedTo')} value={tieName(document)} />
          <Fact half label={t('library.documents.addedBy')} value={document.authorName} />
          <Fact half label={t('library.documents.updated')} value={format.dateTime(document.updatedAt)} />
        </Row>
        <Fact
          label={t('library.documents.file')}
          value={[fileName || title, document.fileSize && fileSize(format, document.fileSize)]
            .filter(Boolean)
            .join(' · ')}
        />
      </Panel>
      <Tick
        label={t('library.documents.keepOffline')}
        detail={t(`library.copy.${state}`, { percent: Math.round(fraction * 100) })}
        value={state !== 'absent'}
        disabled={media.isWaiting(fileKey)}
        onChange={setKept}
      />
    </Sheet>
  );
}
