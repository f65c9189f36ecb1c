import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useForm } from '../../../hooks/useForm';
import type { ScreenProps } from '../../../navigation/types';
import { EmailBox, emailError, newPasswordError, PasswordBox } from '../boxes';
import { useSubmit } from '../useSubmit';
import { CodeStep } from './CodeStep';
import { EntryFrame } from './EntryFrame';
import { useMailedCode } from './useMailedCode';

export function ResetPasswordScreen({ route }: ScreenProps<{ email: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mailed = useMailedCode('/auth/reset');
  const address = useForm(route.params, ({ email }) => ({ email: emailError(t, email) }));
  const secret = useForm({ password: '' }, ({ password }) => ({ password: newPasswordError(t, password) }));
  const { submit, failure } = useSubmit(address, () => mailed.request(address.values.email));

  if (mailed.sentTo) {
    const details = { values: { ...address.values, ...secret.values }, validate: secret.validate };
    return (
      <CodeStep mailed={mailed} details={details} action={t('account.reset.finish')}>
        <PasswordBox isNew label={t('account.newPassword')} {...secret.bind('password')} />
      </CodeStep>
    );
  }
  return (
    <EntryFrame title={t('account.reset.title')} text={t('account.reset.text')} onBack={navigation.goBack}>
      <EmailBox onSubmitEditing={submit} {...address.bind('email')} />
      {!!failure && <Notice tone="error" text={failure} />}
      <Button label={t('account.code.send')} onPress={submit} />
    </EntryFrame>
  );
}
