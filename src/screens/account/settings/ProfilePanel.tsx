import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPhone, MAX_PHONE_LENGTH } from '../../../../domain/account-input';
import { IconButton } from '../../../components/Button';
import { ListRow } from '../../../components/ListCard';
import { Panel } from '../../../components/Panel';
import { TextBox } from '../../../components/TextBox';
import { useForm } from '../../../hooks/useForm';
import { useUser } from '../../../hooks/useSession';
import { FormSheet } from '../FormSheet';
import { PersonRow } from '../PersonRow';
import { useOwnDetails } from './useOwnDetails';

export function ProfilePanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const [editing, setEditing] = useState(false);
  return (
    <Panel>
      <PersonRow
        name={user.displayName}
        lines={[user.email, user.phone]}
        aside={
          <IconButton
            icon="create-outline"
            label={t('account.settings.editProfile')}
            onPress={() => setEditing(true)}
          />
        }
      />
      <ListRow
        icon="business-outline"
        tone="soil"
        title={t('account.organisation.title')}
        subtitle={t('account.organisation.about')}
        onPress={() => navigation.navigate('Organisation')}
      />
      {editing && <ProfileSheet onClose={() => setEditing(false)} />}
    </Panel>
  );
}

function ProfileSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const user = useUser();
  const changeDetails = useOwnDetails();
  const form = useForm({ displayName: user.displayName, phone: user.phone ?? '' }, ({ displayName, phone }) => ({
    displayName: !displayName.trim() && t('common.required'),
    phone: !isPhone(phone) && t('account.settings.phoneInvalid'),
  }));
  const save = () => changeDetails({ displayName: form.values.displayName.trim(), phone: form.values.phone.trim() });
  return (
    <FormSheet title={t('account.settings.editProfile')} form={form} onSubmit={save} onClose={onClose}>
      <TextBox label={t('account.yourName')} autoComplete="name" autoCapitalize="words" {...form.bind('displayName')} />
      <TextBox
        label={t('account.settings.phone')}
        hint={t('account.settings.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        maxLength={MAX_PHONE_LENGTH}
        {...form.bind('phone')}
      />
    </FormSheet>
  );
}
