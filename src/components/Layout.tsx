import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme';
import { stylesFor } from './stylesFor';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left in its row or column. */
  fill?: boolean;
}

export function Stack({ gap = 'md', fill, style, ...rest }: StackProps) {
  return <View style={[gaps[gap], fill && styles.fill, style]} {...rest} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch';
}

export function Row({ gap = 'sm', wrap, align = 'center', style, ...rest }: RowProps) {
  return <Stack gap={gap} style={[styles.row, styles[align], wrap && styles.wrap, style]} {...rest} />;
}

const gaps = stylesFor({ ...space, none: 0 }, (gap) => ({ gap }));

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  center: { alignItems: 'center' },
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});
