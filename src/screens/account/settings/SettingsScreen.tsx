import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { locales } from '../../../../domain/account-input';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListCard';
import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { useAction } from '../../../hooks/useAction';
import { useProfile, useSession, useUser } from '../../../hooks/useSession';
import { languageOf, languages } from '../../../i18n';
import { StoragePanel } from '../../library/StoragePanel';
import { SyncSummary } from '../../sync/SyncSummary';
import { Radios } from '../Radios';
import { UnitsChoice } from '../UnitsChoice';
import { useSignOut } from '../useSignOut';
import { ProfilePanel } from './ProfilePanel';
import { SecurityPanel } from './SecurityPanel';
import { useOwnDetails } from './useOwnDetails';

const languageOptions = locales.map((value) => ({ value, label: languages[value] }));

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspace } = useSession();
  const user = useUser();
  const signOut = useSignOut();
  const [changeUnits] = useAction(useOwnDetails());
  const [changeLanguage] = useAction(useOwnDetails());
  const total = useProfile((profile) => profile.memberships.length);
  const kept = useProfile(() => workspace.keptFarms.length);
  return (
    <Page title={t('account.settings.title')}>
      <ProfilePanel />
      <Panel title={t('account.units.title')} icon="speedometer-outline">
        <UnitsChoice value={user.unitSystem} onChange={(unitSystem) => changeUnits({ unitSystem })} />
      </Panel>
      <Panel title={t('account.settings.language')} icon="language-outline">
        <Radios
          label={t('account.settings.language')}
          options={languageOptions}
          value={languageOf(user.locale)}
          onChange={(locale) => changeLanguage({ locale })}
        />
      </Panel>
      <Panel title={t('account.settings.device')} icon="phone-portrait-outline">
        <SyncSummary onPress={() => navigation.navigate('Sync')} />
        <ListRow
          icon="download-outline"
          title={t('account.kept.title')}
          subtitle={t('account.kept.count', { kept, total })}
          onPress={() => navigation.navigate('KeptFarms')}
        />
      </Panel>
      <StoragePanel />
      <SecurityPanel />
      <Button look="paleDanger" icon="log-out-outline" label={t('account.signOut')} onPress={signOut} />
    </Page>
  );
}
