import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { sizes, space } from '../theme';
import { Stack } from './Layout';
import { Scroller } from './Page';

interface Props<T> {
  items: readonly T[];
  keyOf(item: T): string;
  render(item: T): ReactElement;
  /** Search and filters, which stay put above the list. */
  controls?: ReactNode;
  /** A Blank. */
  empty: ReactNode;
}

const ROWS_WHILE_HIDDEN = 10;

/** A list of any length, for a Page whose body is `list`. Only the rows in view are drawn, and rows are reused. */
export function CardList<T>({ items, keyOf, render, controls, empty }: Props<T>) {
  // In a browser, rows behind another screen measure as empty, and FlashList would then draw every one of them.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  const list = useRef<FlashListRef<T>>(null);
  const topRow = useRef(0);
  useEffect(() => {
    if (!hidden && topRow.current) void list.current?.scrollToIndex({ index: topRow.current, animated: false });
  }, [hidden]);
  return (
    <>
      {!!controls && (
        <Stack gap="sm" style={styles.controls}>
          {controls}
        </Stack>
      )}
      {items.length ? (
        <FlashList
          ref={list}
          data={hidden ? items.slice(0, ROWS_WHILE_HIDDEN) : items}
          onScroll={() => {
            if (!hidden) topRow.current = list.current?.getFirstVisibleIndex() ?? 0;
          }}
          keyExtractor={keyOf}
          renderItem={({ item }) => <View style={styles.row}>{render(item)}</View>}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      ) : (
        <Scroller roomForButton>{empty}</Scroller>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingTop: space.md },
  content: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: sizes.touch * 2 },
  row: { paddingBottom: space.sm },
});
