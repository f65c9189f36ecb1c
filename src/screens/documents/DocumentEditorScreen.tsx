import { useNavigation } from '@react-navigation/native';
import equal from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { viewerFor } from '../../../domain/media';
import { documentCategories, type DocumentCategory } from '../../../domain/records/document';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { flash } from '../../components/prompts';
import { TextBox } from '../../components/TextBox';
import { useFarm } from '../../hooks/useFarm';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../navigation/types';
import { FilePicker, type DocumentFile } from './FilePicker';
import { idsOf, tieOf, TiePicker, type Tie } from './TiePicker';

/** A document to change, or what a new one starts out tied to. */
export type DocumentEditorParams = { documentId?: string; jobId?: string; fieldId?: string };

interface Values {
  file: DocumentFile | null;
  /** Until the user sets these two, they follow the file. */
  title: string | null;
  category: DocumentCategory | null;
  tie: Tie;
}

const titleOf = ({ title, file }: Values) => title ?? file?.fileName.replace(/\.\w+$/, '').replaceAll('_', ' ') ?? '';

const categoryOf = ({ category, file }: Values) =>
  category ?? (file && viewerFor(file.mimeType) === 'image' ? 'photo' : 'other');

export function DocumentEditorScreen({ route: { params } }: ScreenProps<DocumentEditorParams>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const farm = useFarm();
  const [opened] = useState(() => farm.view.table('document').get(params.documentId));
  const form = useForm<Values>(
    {
      file: opened ?? null,
      title: opened?.title ?? null,
      category: opened?.category ?? null,
      tie: tieOf(opened ?? params),
    },
    (values) => ({
      file: !values.file && t('library.documents.fileRequired'),
      title: !titleOf(values).trim() && t('common.required'),
      tie: values.tie.kind !== 'farm' && !values.tie.id && t('library.documents.tieRequired'),
    }),
  );
  const release = useLeaveGuard(form.changed);
  const { file, tie } = form.values;
  const title = titleOf(form.values);
  const category = categoryOf(form.values);

  async function save() {
    if (!form.validate() || !file) return;
    const { fileKey, fileName, mimeType, fileSize } = file;
    await farm.save('document', {
      id: opened?.id,
      version: opened?.version,
      title: title.trim(),
      category,
      fileKey,
      fileName,
      mimeType,
      fileSize,
      ...(opened && equal(tie, tieOf(opened)) ? {} : idsOf(tie)),
    });
    release();
    navigation.goBack();
    flash(t('library.documents.saved'));
  }

  return (
    <Page
      title={t(`library.documents.${opened ? 'edit' : 'new'}`)}
      footer={
        <>
          <Button fill look="pale" label={t('common.cancel')} onPress={navigation.goBack} />
          <Button fill label={t('common.save')} onPress={save} />
        </>
      }
    >
      <FilePicker {...form.bind('file')} />
      <Panel title={t('library.documents.details')} icon="pricetag-outline">
        <TextBox label={t('library.documents.name')} {...form.bind('title')} value={title} />
        <Choice
          label={t('library.documents.category')}
          hint={t(`library.documents.${category === 'finance' ? 'seenByFew' : 'seenByAll'}`)}
          options={documentCategories.map((value) => ({ value, label: t(`library.documents.categories.${value}`) }))}
          {...form.bind('category')}
          value={category}
        />
      </Panel>
      <TiePicker {...form.bind('tie')} />
    </Page>
  );
}
