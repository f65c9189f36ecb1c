import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../components/Button';
import { TabStrip } from '../../components/TabStrip';
import { useFarm } from '../../hooks/useFarm';
import { TabPage } from '../../navigation/TabPage';
import { DocumentList } from '../documents/DocumentList';
import { SheetList } from './SheetList';

const sections = ['sheets', 'documents'] as const;

export function LibraryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useFarm();
  const [section, setSection] = useState<(typeof sections)[number]>('sheets');
  const tabs = (
    <TabStrip
      tabs={sections.map((value) => ({ value, label: t(`library.sections.${value}`) }))}
      value={section}
      onChange={setSection}
    />
  );
  return (
    <TabPage
      title={t('common.tabs.library')}
      body="list"
      floating={
        section === 'documents' &&
        can('addDocuments') && (
          <FloatingButton
            label={t('library.documents.add')}
            onPress={() => navigation.navigate('DocumentEditor', {})}
          />
        )
      }
    >
      {section === 'sheets' ? <SheetList tabs={tabs} /> : <DocumentList tabs={tabs} />}
    </TabPage>
  );
}
