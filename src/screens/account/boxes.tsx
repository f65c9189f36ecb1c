import type { TFunction } from 'i18next';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { isEmail, isLongEnough, MIN_PASSWORD_LENGTH } from '../../../domain/account-input';
import { IconButton } from '../../components/Button';
import { TextBox } from '../../components/TextBox';
import { colours } from '../../theme';

type BoxProps = ComponentProps<typeof TextBox>;

export const emailError = (t: TFunction, email: string) => !isEmail(email) && t('account.emailInvalid');

export const newPasswordError = (t: TFunction, password: string) =>
  !isLongEnough(password) && t('account.passwordRule', { length: MIN_PASSWORD_LENGTH });

export function EmailBox(props: Omit<BoxProps, 'label'>) {
  const { t } = useTranslation();
  return (
    <TextBox
      label={t('account.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordBox({ isNew, ...props }: BoxProps & { isNew?: boolean }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextBox
      icon="lock-closed-outline"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('account.passwordRule', { length: MIN_PASSWORD_LENGTH }) : undefined}
      aside={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          colour={colours.muted}
          label={t(shown ? 'account.hideTyping' : 'account.showTyping')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
