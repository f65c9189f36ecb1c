import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWide } from '../../hooks/useWide';
import { colours, space } from '../../theme';

/** A map being worked on, with its readings and settings beneath it, or beside it on a wide screen. */
export function Workbench({ map, children }: { map: ReactNode; children: ReactNode }) {
  const wide = useWide();
  return (
    <View style={[styles.fill, wide && styles.beside]}>
      {map}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={[styles.panel, wide ? styles.side : styles.foot]}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row-reverse' },
  panel: { flexGrow: 0, borderColor: colours.border, backgroundColor: colours.card },
  side: { width: 360, borderRightWidth: 1 },
  foot: { maxHeight: '58%', borderTopWidth: 1 },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
