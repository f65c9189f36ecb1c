import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { can } from '../../../../domain/permissions';
import { byName, matcher } from '../../../../domain/search';
import { FloatingButton, IconButton } from '../../../components/Button';
import { Stack } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { TabStrip } from '../../../components/TabStrip';
import { SearchBox } from '../../../components/TextBox';
import { useProfile, useUser } from '../../../hooks/useSession';
import { space } from '../../../theme';
import { useSignOut } from '../useSignOut';
import { ClientMap } from './ClientMap';
import { ClientWork } from './ClientWork';
import { FarmList } from './FarmList';

const views = ['list', 'map', 'work'] as const;

export function FarmsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const signOut = useSignOut();
  const memberships = useProfile((profile) => profile.memberships);
  const [chosenView, setView] = useState<(typeof views)[number]>('list');
  const [typed, setQuery] = useState('');
  const advises = memberships.some(({ role }) => can(role, 'adviseClients'));
  const browsing = advises || memberships.length > 1;
  const [view, query] = browsing ? [chosenView, typed] : (['list', ''] as const);
  const matching = useMemo(() => {
    const matches = matcher(query);
    return memberships.filter(({ farm }) => matches(farm.name)).sort((a, b) => byName(a.farm, b.farm));
  }, [memberships, query]);

  return (
    <Page
      title={t(advises ? 'account.picker.clients' : 'account.farms')}
      subtitle={user.displayName}
      body="list"
      actions={
        <>
          <IconButton
            icon="settings-outline"
            label={t('account.settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
          <IconButton icon="log-out-outline" label={t('account.signOut')} onPress={signOut} />
        </>
      }
      floating={
        view === 'list' &&
        memberships.length > 0 && (
          <FloatingButton label={t('farm.new')} onPress={() => navigation.navigate('NewFarm')} />
        )
      }
    >
      {browsing && (
        <Stack gap="sm" style={styles.controls}>
          <TabStrip
            tabs={views.map((value) => ({ value, label: t(`account.picker.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          <SearchBox
            label={t(view === 'work' ? 'account.picker.searchWork' : 'account.picker.search')}
            value={query}
            onChange={setQuery}
          />
        </Stack>
      )}
      {view === 'list' && <FarmList memberships={matching} searching={!!query} />}
      {view === 'map' && <ClientMap memberships={matching} />}
      {view === 'work' && <ClientWork query={query} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingTop: space.md },
});
