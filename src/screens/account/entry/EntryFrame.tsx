import { useRoute } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/Button';
import { Stack } from '../../../components/Layout';
import { Logo } from '../../../components/Logo';
import { Notice } from '../../../components/Notice';
import { Scroller } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { useOnline } from '../../../hooks/useOnline';
import { gradients, sizes, space } from '../../../theme';

interface Props {
  title: string;
  text: string;
  /** Absent on the first screen, which has the larger logo. */
  onBack?(): void;
  children: ReactNode;
}

/** The frame of the screens that come before a session. */
export function EntryFrame({ title, text, onBack, children }: Props) {
  const { t } = useTranslation();
  const route = useRoute();
  const online = useOnline();
  return (
    <LinearGradient testID={`screen-${route.name}`} colors={gradients.wash} style={styles.fill}>
      <SafeAreaView role="main" style={styles.fill}>
        {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} style={styles.back} />}
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Scroller>
            <Stack gap="lg" style={[styles.column, !onBack && styles.centred]}>
              <Stack gap="sm" style={styles.brand}>
                <Logo size={onBack ? 56 : 96} />
                <Text kind={onBack ? 'figure' : 'display'} role="heading" centred>
                  {title}
                </Text>
                <Text colour="soft" centred>
                  {text}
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
              {children}
            </Stack>
          </Scroller>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  back: { marginTop: space.sm, marginLeft: space.sm },
  column: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.column },
  centred: { justifyContent: 'center' },
  brand: { alignItems: 'center' },
});
