import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_DIGITS, CODE_MINUTES, normaliseCode } from '../../../../domain/account-input';
import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { flash } from '../../../components/prompts';
import { TextBox } from '../../../components/TextBox';
import { useForm } from '../../../hooks/useForm';
import { useSubmit } from '../useSubmit';
import { EntryFrame } from './EntryFrame';
import type { useMailedCode } from './useMailedCode';

interface Props {
  mailed: ReturnType<typeof useMailedCode>;
  /** The form whose values are sent along with the code. */
  details: { values: { email: string }; validate(): boolean };
  action: string;
  children?: ReactNode;
}

export function CodeStep({ mailed, details, action, children }: Props) {
  const { t } = useTranslation();
  const form = useForm({ code: '' }, ({ code }) => ({
    code: normaliseCode(code).length !== CODE_DIGITS && t('account.code.length', { digits: CODE_DIGITS }),
  }));
  const both = { validate: () => [form.validate(), details.validate()].every(Boolean) };
  const { submit, failure, clearFailure } = useSubmit(both, () =>
    mailed.confirm({ ...details.values, ...form.values }),
  );

  async function sendAgain() {
    await mailed.request(details.values.email);
    clearFailure();
    flash(t('account.code.sentAgain'));
  }

  return (
    <EntryFrame
      title={t('account.code.title')}
      text={t('account.code.text', { email: mailed.sentTo })}
      onBack={mailed.startOver}
    >
      <TextBox
        label={t('account.code.label')}
        hint={t('account.code.hint', { digits: CODE_DIGITS, minutes: CODE_MINUTES })}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
        {...form.bind('code')}
      />
      {children}
      {!!failure && <Notice tone="error" text={failure} />}
      <Stack gap="sm">
        <Button label={action} onPress={submit} />
        <Button look="plain" label={t('account.code.again')} onPress={sendAgain} />
      </Stack>
    </EntryFrame>
  );
}
