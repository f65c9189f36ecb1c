import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListCard';
import { Panel } from '../../components/Panel';
import { useFarm } from '../../hooks/useFarm';
import { TabPage } from '../../navigation/TabPage';
import { SyncSummary } from '../sync/SyncSummary';
import { menu } from './menu';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useFarm();
  return (
    <TabPage title={t('common.tabs.more')}>
      <Panel>
        <SyncSummary onPress={() => navigation.navigate('Sync')} />
      </Panel>
      {menu.map(({ title, tone, entries }) => (
        <Panel key={title} title={t(title)}>
          {entries
            .filter(({ needs }) => !needs || can(needs))
            .map((entry) => (
              <ListRow
                key={entry.route}
                icon={entry.icon}
                tone={tone}
                title={t(entry.title)}
                onPress={() => navigation.dispatch(CommonActions.navigate(entry.route))}
              />
            ))}
        </Panel>
      ))}
    </TabPage>
  );
}
