import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useForm } from '../../../hooks/useForm';
import { useGate } from '../../../hooks/useServices';
import { isFinal } from '../../../http/client';
import { explain } from '../../../i18n/explain';
import { EmailBox, PasswordBox } from '../boxes';
import { useLinkedInvitation } from '../invitation-link';
import { useSubmit } from '../useSubmit';
import { EntryFrame } from './EntryFrame';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gate = useGate();
  const expired = useStore(gate.state, (state) => state.status === 'signedOut' && state.expired);
  const { invitation, error } = useLinkedInvitation();
  const orInvited = (typed: string | undefined) => typed ?? invitation?.email ?? '';
  const form = useForm<{ email?: string; password: string }>({ password: '' }, (values) => ({
    email: !orInvited(values.email).trim() && t('common.required'),
    password: !values.password && t('common.required'),
  }));
  const email = orInvited(form.values.email);
  const { submit, failure } = useSubmit(form, () => gate.signIn(email, form.values.password));

  return (
    <EntryFrame title="Fieldfare" text={t('account.tagline')}>
      {expired && <Notice text={t('account.expired')} />}
      {invitation && (
        <Notice
          tone="success"
          icon="mail-open-outline"
          title={t('account.invited.by', { inviter: invitation.inviterName, name: invitation.name })}
          text={t('account.invited.signIn')}
        />
      )}
      {isFinal(error) && <Notice tone="warning" text={explain(error)} />}
      <EmailBox {...form.bind('email')} value={email} />
      <PasswordBox label={t('account.password')} onSubmitEditing={submit} {...form.bind('password')} />
      {!!failure && <Notice tone="error" text={failure} />}
      <Stack gap="sm">
        <Button label={t('account.signIn')} onPress={submit} />
        <Button
          look="pale"
          label={t('account.signUp.title')}
          onPress={() => navigation.navigate('SignUp', { email })}
        />
        <Button
          look="plain"
          label={t('account.reset.link')}
          onPress={() => navigation.navigate('ResetPassword', { email })}
        />
      </Stack>
    </EntryFrame>
  );
}
