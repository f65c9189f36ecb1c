import { View, type ViewProps } from 'react-native';
import { space } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left in its row or column. */
  fill?: boolean;
}

export function Stack({ gap = 'md', fill, style, ...rest }: StackProps) {
  return <View style={[{ gap: gap === 'none' ? 0 : space[gap] }, fill && { flex: 1, minWidth: 0 }, style]} {...rest} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch';
}

export function Row({ gap = 'sm', wrap, align = 'center', style, ...rest }: RowProps) {
  return (
    <Stack
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: align }, wrap && { flexWrap: 'wrap' }, style]}
      {...rest}
    />
  );
}
