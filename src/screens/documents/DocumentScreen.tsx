import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { paperOf } from '../../../domain/library';
import { IconButton } from '../../components/Button';
import { GonePage } from '../../components/GonePage';
import { useTable } from '../../hooks/useFarm';
import type { ScreenProps } from '../../navigation/types';
import { PaperPage } from '../library/PaperPage';
import { DocumentOptions } from './DocumentOptions';

export function DocumentScreen({ route }: ScreenProps<{ documentId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const document = useTable('document').get(route.params.documentId);
  const [showOptions, setShowOptions] = useState(false);
  if (!document) return <GonePage title={t('common.tabs.library')} />;
  return (
    <>
      <PaperPage
        paper={paperOf(document)}
        title={document.title}
        subtitle={t(`library.documents.categories.${document.category}`)}
        fileName={document.fileName || document.title}
        mimeType={document.mimeType}
        actions={
          <IconButton
            icon="ellipsis-vertical"
            label={t('library.documents.options', { name: document.title })}
            onPress={() => setShowOptions(true)}
          />
        }
      />
      {showOptions && (
        <DocumentOptions document={document} onClose={() => setShowOptions(false)} onDeleted={navigation.goBack} />
      )}
    </>
  );
}
