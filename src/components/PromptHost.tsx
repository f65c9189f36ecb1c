import { useEffect, useId, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { colours, radii, shadows, sizes, space, tones } from '../theme';
import { Button } from './Button';
import { Cover } from './Cover';
import { Icon, IconTile } from './Icon';
import { Row, Stack } from './Layout';
import { noticeIcons, type NoticeTone } from './Notice';
import { prompts, type Question } from './prompts';
import { Text } from './Text';

const SHOWN_MS = { success: 3000, info: 5000, warning: 7000, error: 8000 };

/** Draws whatever `ask` and `flash` were last given. */
export function PromptHost() {
  const id = useId();
  const { question, flash, hosts } = useStore(prompts);
  useEffect(() => {
    prompts.setState((state) => ({ hosts: [...state.hosts, id] }));
    return () => prompts.setState((state) => ({ hosts: state.hosts.filter((host) => host !== id) }));
  }, [id]);
  if (hosts.at(-1) !== id) return null;
  return (
    <>
      {flash && <Flash flash={flash} />}
      {question && <QuestionCard {...question} />}
    </>
  );
}

function Flash({ flash }: { flash: { text: string; tone: NoticeTone } }) {
  const { top } = useSafeAreaInsets();
  const { ink } = tones[flash.tone];
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(flash.text);
    const timer = setTimeout(() => prompts.setState({ flash: null }), SHOWN_MS[flash.tone]);
    return () => clearTimeout(timer);
  }, [flash]);
  return (
    <View style={[styles.flashPlace, { top: top + space.sm }]}>
      <Row role="alert" gap="md" style={[styles.flash, { borderLeftColor: ink }]}>
        <Icon name={noticeIcons[flash.tone]} colour={ink} />
        <Stack fill>
          <Text>{flash.text}</Text>
        </Stack>
      </Row>
    </View>
  );
}

function CoverInPlace({ children }: ComponentProps<typeof Cover>) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

/** An answer often closes the Sheet beneath. If two windows close at once, iOS leaves one behind, blocking the app. */
const QuestionCover = Platform.OS === 'ios' ? CoverInPlace : Cover;

function QuestionCard({
  title,
  text,
  confirm,
  cancel,
  icon,
  destructive,
  answer,
}: Question & { answer(yes: boolean): void }) {
  const { t } = useTranslation();
  return (
    <QuestionCover aria-label={title} onRequestClose={() => answer(false)}>
      <View style={styles.scrim}>
        <Stack style={styles.card}>
          <IconTile
            name={icon ?? (destructive ? 'warning-outline' : 'help-outline')}
            tone={destructive ? 'error' : 'primary'}
            size={64}
            round
          />
          <Text kind="title" role="heading" aria-level={2} centred>
            {title}
          </Text>
          {!!text && (
            <Text colour="soft" centred>
              {text}
            </Text>
          )}
          <Row wrap align="stretch" style={styles.buttons}>
            <Button fill look="pale" label={cancel ?? t('common.cancel')} onPress={() => answer(false)} />
            <Button fill look={destructive ? 'danger' : 'solid'} label={confirm} onPress={() => answer(true)} />
          </Row>
        </Stack>
      </View>
    </QuestionCover>
  );
}

const styles = StyleSheet.create({
  flashPlace: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'none' },
  flash: {
    width: '100%',
    maxWidth: sizes.column,
    padding: space.md,
    borderRadius: radii.md,
    borderLeftWidth: 4,
    backgroundColor: colours.card,
    ...shadows.high,
  },
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg, backgroundColor: colours.scrim },
  card: {
    width: '100%',
    maxWidth: sizes.column,
    alignItems: 'center',
    padding: space.xl,
    borderRadius: radii.sheet,
    backgroundColor: colours.card,
  },
  buttons: { alignSelf: 'stretch', marginTop: space.sm },
});
