import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListCard';
import { Panel } from '../../components/Panel';
import { TabPage } from '../../navigation/TabPage';
import { useSignOut } from '../account/useSignOut';
import { SyncSummary } from '../sync/SyncSummary';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  return (
    <TabPage title={t('common.tabs.more')}>
      <Panel>
        <SyncSummary onPress={() => navigation.navigate('Sync')} />
        <ListRow icon="log-out-outline" tone="error" title={t('account.signOut')} onPress={signOut} />
      </Panel>
    </TabPage>
  );
}
