import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { FloatingButton } from '../../components/Button';
import { useFarm, useTable } from '../../hooks/useFarm';
import { TabPage } from '../../navigation/TabPage';
import { FieldsMap } from './FieldsMap';

export function MapScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useFarm();
  const fields = useTable('field').all();
  return (
    <TabPage
      title={t('common.tabs.map')}
      body="full"
      floating={
        can('editFields') && (
          <FloatingButton label={t('map.import')} onPress={() => navigation.navigate('ImportFields')} />
        )
      }
    >
      {fields.length ? <FieldsMap fields={fields} /> : <Blank icon="map-outline" title={t('map.empty')} />}
    </TabPage>
  );
}
