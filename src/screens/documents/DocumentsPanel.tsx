import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { documentsTag } from '../../../domain/rules/document';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListCard';
import { Panel } from '../../components/Panel';
import { useFarm, useTable } from '../../hooks/useFarm';
import { newestFirst } from './document-looks';
import { DocumentOptions } from './DocumentOptions';
import { DocumentRow } from './DocumentRow';

type Props = { jobId: string; fieldId?: undefined } | { jobId?: undefined; fieldId: string };

/** The documents tied to one job or one field. */
export function DocumentsPanel(tie: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useFarm();
  const table = useTable('document');
  const [optionsId, setOptionsId] = useState<string>();
  const withOptions = table.get(optionsId);
  const documents = table.tagged(documentsTag(tie.jobId ?? tie.fieldId)).sort(newestFirst);
  return (
    <Panel
      title={t('library.documents.title')}
      icon="folder-open-outline"
      hint={documents.length ? undefined : t(`library.documents.${tie.jobId ? 'noneForJob' : 'noneForField'}`)}
    >
      {documents.map((document) => (
        <DocumentRow key={document.id} as={ListRow} document={document} onOptions={setOptionsId} />
      ))}
      {can('addDocuments') && (
        <Button
          look="pale"
          icon="add"
          label={t('library.documents.add')}
          onPress={() => navigation.navigate('DocumentEditor', tie)}
        />
      )}
      {withOptions && <DocumentOptions document={withOptions} onClose={() => setOptionsId(undefined)} />}
    </Panel>
  );
}
