import { memo } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { colours, tones, typeScale, type Tone } from '../theme';
import { stylesFor } from './stylesFor';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  colour?: 'text' | 'soft' | 'muted' | 'primary' | 'error' | 'warning' | 'onDark';
  /** Writes in a tone's ink instead of `colour`. */
  tone?: Tone;
  centred?: boolean;
}

export const Text = memo(function Text({ kind = 'body', colour = 'text', tone, centred, style, ...rest }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[kinds[kind], tone ? toneInks[tone] : inks[colour], centred && styles.centred, style]}
      {...rest}
    />
  );
});

const kinds = stylesFor(typeScale, (type) => type);
const inks = stylesFor(colours, (color) => ({ color }));
const toneInks = stylesFor(tones, ({ ink }) => ({ color: ink }));
const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
