import { Text as NativeText, type TextProps } from 'react-native';
import { colours, tones, typeScale, type Tone } from '../theme';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  colour?: 'text' | 'soft' | 'muted' | 'primary' | 'error' | 'warning' | 'onDark';
  /** Writes in a tone's ink instead of `colour`. */
  tone?: Tone;
  centred?: boolean;
}

export function Text({ kind = 'body', colour = 'text', tone, centred, style, ...rest }: Props) {
  const color = tone ? tones[tone].ink : colours[colour];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typeScale[kind], { color }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
