import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '../hooks/useWide';
import { colours, radii, sizes, space } from '../theme';
import { IconButton } from './Button';
import { Cover } from './Cover';
import { Row, Stack } from './Layout';
import { Scroller } from './Page';
import { PromptHost } from './PromptHost';
import { Text } from './Text';

interface Props {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** Takes the whole height and leaves scrolling to its content: a CardList or a map. */
  tall?: boolean;
  children: ReactNode;
}

/** A short task over the screen, open for as long as it is rendered. A stray tap outside does not close it. */
export function Sheet({ title, onClose, footer, tall, children }: Props) {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const wide = useWide();
  return (
    <Cover aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          wide && styles.centred,
          { paddingTop: top + space.xl, paddingLeft: left, paddingRight: right },
        ]}
      >
        <View style={[styles.sheet, wide && styles.floating, tall && styles.tall, { paddingBottom: bottom }]}>
          <Row style={styles.head}>
            <Stack fill>
              <Text kind="title" role="heading" aria-level={2}>
                {title}
              </Text>
            </Stack>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {tall ? <View style={styles.tall}>{children}</View> : <Scroller>{children}</Scroller>}
          {!!footer && (
            <Row wrap align="stretch" style={styles.footer}>
              {footer}
            </Row>
          )}
        </View>
      </KeyboardAvoidingView>
      <PromptHost />
    </Cover>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colours.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colours.page,
  },
  floating: { maxWidth: sizes.column + sizes.touch * 2, marginBottom: space.xl, borderRadius: radii.sheet },
  tall: { flex: 1 },
  head: {
    padding: space.sm,
    paddingLeft: space.lg,
    borderBottomWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
});
