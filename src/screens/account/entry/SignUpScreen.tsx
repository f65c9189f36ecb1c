import { useNavigation } from '@react-navigation/native';
import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import type { UnitSystem } from '../../../../domain/units';
import { Button } from '../../../components/Button';
import { Labelled } from '../../../components/Labelled';
import { Notice } from '../../../components/Notice';
import { TextBox } from '../../../components/TextBox';
import { useForm } from '../../../hooks/useForm';
import type { ScreenProps } from '../../../navigation/types';
import { EmailBox, emailError, newPasswordError, PasswordBox } from '../boxes';
import { UnitsChoice } from '../UnitsChoice';
import { useSubmit } from '../useSubmit';
import { CodeStep } from './CodeStep';
import { EntryFrame } from './EntryFrame';
import { useMailedCode } from './useMailedCode';

const unitsIn = (region: string | null): UnitSystem => (region === 'US' ? 'imperial' : 'metric');

export function SignUpScreen({ route }: ScreenProps<{ email: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ regionCode }] = useLocales();
  const mailed = useMailedCode('/auth/sign-up');
  const form = useForm(
    { displayName: '', email: route.params.email, password: '', unitSystem: unitsIn(regionCode) },
    ({ displayName, email, password }) => ({
      displayName: !displayName.trim() && t('common.required'),
      email: emailError(t, email),
      password: newPasswordError(t, password),
    }),
  );
  const { submit, failure } = useSubmit(form, () => mailed.request(form.values.email));

  if (mailed.sentTo) return <CodeStep mailed={mailed} details={form} action={t('account.signUp.finish')} />;
  return (
    <EntryFrame title={t('account.signUp.title')} text={t('account.signUp.text')} onBack={navigation.goBack}>
      <TextBox
        label={t('account.yourName')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        {...form.bind('displayName')}
      />
      <EmailBox {...form.bind('email')} />
      <PasswordBox isNew label={t('account.password')} onSubmitEditing={submit} {...form.bind('password')} />
      <Labelled label={t('account.units.title')}>
        <UnitsChoice {...form.bind('unitSystem')} />
      </Labelled>
      {!!failure && <Notice tone="error" text={failure} />}
      <Button label={t('account.code.send')} onPress={submit} />
    </EntryFrame>
  );
}
