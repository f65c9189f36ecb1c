import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Invitation, Membership } from '../../../../domain/account';
import { Blank } from '../../../components/Blank';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { ListCard } from '../../../components/ListCard';
import { useProfile, useUser } from '../../../hooks/useSession';
import { NoMatches } from '../NoMatches';
import { FarmCard } from './FarmCard';
import { InvitationCard } from './InvitationCard';

/** What waits for an answer, then the user's farms. */
export function FarmList({ memberships, searching }: { memberships: Membership[]; searching: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useUser();
  const lost = useProfile((profile) => profile.lost);
  const invitations = useProfile((profile) => profile.invitations) ?? [];

  function render(item: Membership | Invitation) {
    if ('inviterName' in item) return <InvitationCard invitation={item} />;
    if (!lost.includes(item)) return <FarmCard membership={item} />;
    return (
      <ListCard
        icon="warning-outline"
        tone="warning"
        title={t('account.lost.title', { name: item.farm.name })}
        subtitle={t('account.lost.review')}
        onPress={() => navigation.navigate('LostFarm', { farmId: item.farmId })}
      />
    );
  }

  return (
    <CardList
      items={searching ? memberships : [...lost, ...invitations, ...memberships]}
      keyOf={({ id }) => id}
      render={render}
      empty={
        searching ? (
          <NoMatches />
        ) : (
          <Blank icon="home-outline" title={t('account.noFarms')} text={t('account.noFarmsText', { email })}>
            <Button icon="add" label={t('farm.new')} onPress={() => navigation.navigate('NewFarm')} />
          </Blank>
        )
      }
    />
  );
}
