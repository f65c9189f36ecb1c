import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { IconButton } from '../../../components/Button';
import { useFarm, useTable } from '../../../hooks/useFarm';
import { PersonRow } from '../../account/PersonRow';
import { byRoleThenName } from '../roles';
import { ShortList } from './ShortList';

/** Escaped, so that a `?` or `&` in an address cannot add to the mail. */
const mailLink = (email: string) => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

/** "+61 (0)2 …" is dialled without the bracketed zero. */
const phoneLink = (phone: string) => `tel:${phone.replace(/^(\+.*)\(0\)/, '$1').replace(/[^+\d]/g, '')}`;

export function ContactsPanel() {
  const { t } = useTranslation();
  const { actor } = useFarm();
  const contacts = useTable('member')
    .all()
    .filter(({ userId }) => userId !== actor.userId)
    .sort(byRoleThenName);
  return (
    <ShortList
      icon="people-outline"
      title={t('farm.overview.contacts')}
      empty={t('farm.overview.noContacts')}
      items={contacts}
      render={({ displayName: name, role, email, phone }) => (
        <PersonRow
          name={name}
          lines={[t(`common.roles.${role}`), phone]}
          aside={
            <>
              {!!phone && (
                <IconButton
                  icon="call-outline"
                  label={t('farm.overview.call', { name })}
                  onPress={() => Linking.openURL(phoneLink(phone))}
                />
              )}
              <IconButton
                icon="mail-outline"
                label={t('farm.overview.write', { name })}
                onPress={() => Linking.openURL(mailLink(email))}
              />
            </>
          }
        />
      )}
    />
  );
}
