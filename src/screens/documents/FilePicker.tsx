import { useTranslation } from 'react-i18next';
import { limits } from '../../../domain/limits';
import { viewerFor } from '../../../domain/media';
import type { FarmDocument } from '../../../domain/records';
import { Refusal } from '../../../domain/refusal';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/Labelled';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListCard';
import { Panel } from '../../components/Panel';
import { pickFile } from '../../hooks/pickFile';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';
import type { LocalFile } from '../../services/device';
import { fileSize } from '../library/file-size';
import { pickPhotos } from '../scouting/pickPhotos';

export type DocumentFile = Pick<FarmDocument, 'fileKey' | 'fileName' | 'mimeType' | 'fileSize'>;

interface Props {
  value: DocumentFile | null;
  error?: string;
  onChange(file: DocumentFile): void;
}

/** Chooses a document's file, or another in its place. */
export function FilePicker({ value, error, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { media } = useSession();

  async function take(file: LocalFile | null | undefined) {
    if (!file) return;
    const fileKey = await media.add(file);
    const size = media.state.getState().held.get(fileKey);
    if (!size) {
      await media.remove(fileKey);
      throw new Refusal('document_empty', `${file.name} is empty. Choose another file.`, { name: file.name });
    }
    // The end of a name is kept, because the extension tells other apps what the file is.
    onChange({ fileKey, fileName: file.name.slice(-limits.nameLength), mimeType: file.mimeType, fileSize: size });
  }
  async function takePhoto(source: 'camera' | 'library') {
    const [photo, ...others] = await pickPhotos(source);
    if (others.length) throw new Refusal('document_one_photo', 'A document holds one photo. Choose just one.');
    await take(photo);
  }

  return (
    <Panel
      title={t('library.documents.file')}
      icon="attach-outline"
      hint={t('library.documents.fileHint', { size: fileSize(format, limits.uploadBytes) })}
    >
      {value && (
        <ListRow
          icon={viewerFor(value.mimeType) === 'image' ? 'image-outline' : 'document-text-outline'}
          title={value.fileName || t('library.documents.file')}
          subtitle={value.fileSize ? fileSize(format, value.fileSize) : undefined}
        />
      )}
      <Button
        look="pale"
        icon={value ? 'swap-horizontal-outline' : 'document-attach-outline'}
        label={value ? t('library.documents.replaceFile') : t('common.chooseFile')}
        onPress={async () => take(await pickFile())}
      />
      <Row wrap>
        <Button
          fill
          look="pale"
          icon="camera-outline"
          label={t('library.documents.camera')}
          onPress={() => takePhoto('camera')}
        />
        <Button
          fill
          look="pale"
          icon="images-outline"
          label={t('library.documents.gallery')}
          onPress={() => takePhoto('library')}
        />
      </Row>
      {!!error && <ErrorText text={error} />}
    </Panel>
  );
}
