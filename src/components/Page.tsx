import { useNavigation, useRoute } from '@react-navigation/native';
import { use, useCallback, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SessionContext } from '../hooks/useSession';
import { colours, sizes, space } from '../theme';
import { RevealContext } from './Labelled';
import { Row } from './Layout';
import { SyncStrip } from './SyncStrip';
import { TopBar, type TopBarProps } from './TopBar';

export interface PageProps extends TopBarProps {
  children: ReactNode;
  /** Buttons fixed at the foot, above the keyboard. Give them `fill`. */
  footer?: ReactNode;
  /** A FloatingButton. */
  floating?: ReactNode;
  /** `scroll` pads and scrolls the content; `list` leaves that to a CardList; `full` is edge to edge, for maps. */
  body?: 'scroll' | 'list' | 'full';
  /** A tab has no way back, and the tab bar keeps it clear of the home bar. */
  tab?: boolean;
}

/** The frame of every screen. */
export function Page({ children, footer, floating, body = 'scroll', tab, ...bar }: PageProps) {
  const navigation = useNavigation();
  const route = useRoute();
  const { bottom, left, right } = useSafeAreaInsets();
  const signedIn = use(SessionContext) !== null;
  return (
    <KeyboardAvoidingView
      testID={`screen-${route.name}`}
      behavior="padding"
      style={[styles.page, { paddingLeft: left, paddingRight: right }]}
    >
      <TopBar {...bar} onBack={!tab && navigation.canGoBack() ? navigation.goBack : undefined} />
      {signedIn && <SyncStrip />}
      <View role="main" style={[styles.fill, body === 'list' && styles.column]}>
        {body === 'scroll' ? <Scroller roomForButton={!!floating}>{children}</Scroller> : children}
        {!!floating && (
          <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
            <View style={[styles.fill, styles.column, styles.untouchable]}>{floating}</View>
          </View>
        )}
      </View>
      <View style={[!!footer && styles.footer, { paddingBottom: tab ? 0 : bottom }]}>
        {!!footer && (
          <Row wrap align="stretch" style={[styles.column, styles.buttons]}>
            {footer}
          </Row>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Scrolls its content, and brings the first of any errors that appear together into view. */
export function Scroller({ children, roomForButton }: { children: ReactNode; roomForButton?: boolean }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealing = useRef(false);
  const reveal = useCallback((field: View) => {
    if (revealing.current || !content.current) return;
    revealing.current = true;
    setTimeout(() => (revealing.current = false));
    field.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: Math.max(0, y - sizes.touch * 2) }),
    );
  }, []);

  return (
    <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
      <View
        ref={content}
        collapsable={false}
        style={[styles.column, styles.content, roomForButton && styles.aboveButton]}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
  untouchable: { pointerEvents: 'box-none' },
  aboveButton: { paddingBottom: sizes.touch * 2 },
  footer: { borderTopWidth: 1, borderColor: colours.border, backgroundColor: colours.card },
  buttons: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
