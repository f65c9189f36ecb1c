import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Scroller } from '../../components/Page';
import { Text } from '../../components/Text';
import { TextBox } from '../../components/TextBox';
import { useForm } from '../../hooks/useForm';
import { useOnline } from '../../hooks/useOnline';
import { useGate } from '../../hooks/useServices';
import { explain } from '../../i18n/explain';
import { gradients, sizes } from '../../theme';

export function SignInScreen() {
  const { t } = useTranslation();
  const gate = useGate();
  const online = useOnline();
  const expired = useStore(gate.state, (state) => state.status === 'signedOut' && state.expired);
  const [failure, setFailure] = useState<string>();
  const form = useForm({ email: '', password: '' }, ({ email, password }) => ({
    email: !email.trim() && t('common.required'),
    password: !password && t('common.required'),
  }));

  async function signIn() {
    if (!form.validate()) return;
    setFailure(undefined);
    await gate.signIn(form.values.email, form.values.password).catch((error: unknown) => setFailure(explain(error)));
  }

  return (
    <LinearGradient colors={gradients.wash} style={styles.fill}>
      <SafeAreaView role="main" style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Scroller>
            <Stack gap="lg" style={styles.column}>
              <Stack gap="sm" style={styles.brand}>
                <Logo size={96} />
                <Text kind="display" role="heading">
                  Fieldfare
                </Text>
                <Text colour="soft" centred>
                  {t('account.tagline')}
                </Text>
              </Stack>
              {!online && (
                <Notice
                  tone="warning"
                  icon="cloud-offline-outline"
                  title={t('account.connectToSignIn')}
                  text={t('account.connectText')}
                />
              )}
              {expired && <Notice text={t('account.expired')} />}
              <TextBox
                label={t('account.email')}
                icon="mail-outline"
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                {...form.bind('email')}
              />
              <TextBox
                label={t('account.password')}
                icon="lock-closed-outline"
                secureTextEntry
                autoComplete="current-password"
                onSubmitEditing={signIn}
                {...form.bind('password')}
              />
              {!!failure && <Notice tone="error" text={failure} />}
              <Button label={t('account.signIn')} onPress={signIn} />
            </Stack>
          </Scroller>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flexGrow: 1, justifyContent: 'center', alignSelf: 'center', width: '100%', maxWidth: sizes.column },
  brand: { alignItems: 'center' },
});
