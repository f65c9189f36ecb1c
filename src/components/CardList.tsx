import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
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

/** A list of any length, for a Page whose body is `list`. Only the rows near the view are drawn. */
export function CardList<T>({ items, keyOf, render, controls, empty }: Props<T>) {
  return (
    <>
      {!!controls && (
        <Stack gap="sm" style={styles.controls}>
          {controls}
        </Stack>
      )}
      {items.length ? (
        <FlatList
          data={items}
          initialNumToRender={6}
          maxToRenderPerBatch={6}
          windowSize={5}
          keyExtractor={keyOf}
          renderItem={({ item }) => <View style={styles.row}>{render(item)}</View>}
          keyboardShouldPersistTaps="handled"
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
