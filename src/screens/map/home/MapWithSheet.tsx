import BottomSheet, { BottomSheetFlatList, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useImperativeHandle, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, ScrollView, StyleSheet, View, type FlatListProps } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Row, Stack } from '../../../components/Layout';
import { Tappable } from '../../../components/Tappable';
import { useBackButton } from '../../../hooks/useBackButton';
import { useWide } from '../../../hooks/useWide';
import { colours, radii, sizes, space } from '../../../theme';

export interface SheetHandle {
  raise(): void;
  lower(): void;
}

interface Props {
  /** Always in view. */
  head: ReactNode;
  /** A SheetList or SheetScroller, seen when the sheet is pulled up. */
  body: ReactNode;
  /** The map, given how much of its foot is covered. */
  children(tucked: number): ReactNode;
  ref: Ref<SheetHandle>;
}

const PANEL_WIDTH = 360;
const HANDLE_HEIGHT = 24;
/** The map ends this far above the foot of the screen, which the sheet covers even at its lowest. */
const MAP_FOOT = 96;
/** If the head measures anything else, the sheet has to move and the map to be drawn again. */
const USUAL_HEAD = 126;

/** A map under a sheet with three heights, or from 720 points wide beside a panel. */
export function MapWithSheet(props: Props) {
  if (!useWide()) return <Stacked {...props} />;
  return (
    <Row fill gap="none" align="stretch">
      <View style={styles.panel}>
        <View style={styles.panelHead}>{props.head}</View>
        {props.body}
      </View>
      <View style={styles.fill}>{props.children(0)}</View>
    </Row>
  );
}

function Stacked({ head, body, children, ref }: Props) {
  const { t } = useTranslation();
  const sheet = useRef<BottomSheet>(null);
  const [room, setRoom] = useState(0);
  const [lowest, setLowest] = useState(USUAL_HEAD);
  const [level, setLevel] = useState(0);
  const [opened, setOpened] = useState(false);
  const rise = useSharedValue(0);
  // Until the sheet starts to rise its body is out of sight, and should neither be drawn nor take the keyboard's focus.
  useAnimatedReaction(
    () => rise.get() > 0.01,
    (risen, before) => risen !== before && scheduleOnRN(setOpened, risen),
    [rise],
  );
  const movable = !!body;
  const heights = useMemo(() => {
    const highest = Math.max(room - space.sm, lowest + 2);
    return movable ? [lowest, (lowest + highest) / 2, highest] : [lowest];
  }, [room, lowest, movable]);
  const atTop = level >= heights.length - 1;
  useBackButton(level > 0, () => sheet.current?.collapse());
  useImperativeHandle(ref, () => ({
    raise: () => sheet.current?.expand(),
    lower() {
      Keyboard.dismiss();
      sheet.current?.collapse();
    },
  }));

  // In a browser a screen behind another measures zero, and on its return the sheet would slide down over the map.
  // So a lowered sheet is taken away meanwhile. A raised one stays, with its search and its place in the list.
  const measure = (height: number) => (height || !level) && setRoom(height);
  return (
    <View style={styles.fill} onLayout={({ nativeEvent: { layout } }) => measure(layout.height)}>
      <View style={styles.map}>{children(Math.max(lowest - MAP_FOOT, 0))}</View>
      {room > 0 && (
        <BottomSheet
          ref={sheet}
          snapPoints={heights}
          enableDynamicSizing={false}
          animateOnMount={false}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={Background}
          animatedIndex={rise}
          onChange={setLevel}
        >
          <View onLayout={({ nativeEvent: { layout } }) => layout.height && setLowest(layout.height)}>
            {movable && (
              <Tappable
                aria-label={t(atTop ? 'map.lowerSheet' : 'map.raiseSheet')}
                onPress={() => sheet.current?.snapToIndex(atTop ? 0 : level + 1)}
                style={styles.handle}
              >
                <View style={styles.grip} />
              </Tappable>
            )}
            {head}
          </View>
          {opened && body}
        </BottomSheet>
      )}
    </View>
  );
}

function Background() {
  return <View style={[StyleSheet.absoluteFill, styles.sheet]} />;
}

export function SheetList<T>(props: FlatListProps<T>) {
  const List = useWide() ? FlatList : (BottomSheetFlatList as unknown as typeof FlatList);
  return <List keyboardShouldPersistTaps="handled" windowSize={5} style={styles.body} {...props} />;
}

export function SheetScroller({ children }: { children: ReactNode }) {
  const Scroller = useWide() ? ScrollView : BottomSheetScrollView;
  return (
    <Scroller keyboardShouldPersistTaps="handled" style={[styles.body, styles.page]}>
      <Stack style={styles.padded}>{children}</Stack>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  map: { flex: 1, marginBottom: MAP_FOOT },
  panel: { width: PANEL_WIDTH, borderRightWidth: 1, borderColor: colours.border, backgroundColor: colours.card },
  panelHead: { paddingTop: space.lg },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colours.card,
    boxShadow: `0 -2px 12px ${colours.text}22`,
  },
  // A full touch target that reaches down over the head, so that it takes no height from the map.
  handle: {
    zIndex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    width: sizes.touch * 3,
    height: sizes.touch,
    paddingTop: space.sm,
    marginBottom: HANDLE_HEIGHT - sizes.touch,
  },
  grip: { width: 40, height: 5, borderRadius: radii.round, backgroundColor: colours.borderStrong },
  body: { borderTopWidth: 1, borderColor: colours.border },
  page: { backgroundColor: colours.page },
  padded: { padding: space.md },
});
