import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { IconButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { ListCard } from '../../components/ListCard';
import { Page } from '../../components/Page';
import { useProfile, useSession } from '../../hooks/useSession';
import { openFarm } from '../../navigation/open-farm';
import { useSignOut } from './useSignOut';

export function FarmsScreen() {
  const { t } = useTranslation();
  const { workspace } = useSession();
  const memberships = useProfile((profile) => profile.memberships);
  const signOut = useSignOut();
  return (
    <Page
      title={t('account.farms')}
      body="list"
      actions={<IconButton icon="log-out-outline" label={t('account.signOut')} onPress={signOut} />}
    >
      <CardList
        items={memberships}
        keyOf={({ farmId }) => farmId}
        render={({ farm, role }) => (
          <ListCard
            icon="home-outline"
            title={farm.name}
            subtitle={t(`common.roles.${role}`)}
            onPress={() => openFarm(workspace, farm.id)}
          />
        )}
        empty={<Blank icon="home-outline" title={t('account.noFarms')} text={t('account.noFarmsText')} />}
      />
    </Page>
  );
}
