import type { TextStyle } from './canvas';

export const styles = {
  brand: { size: 12, weight: 'bold', ink: 'brand' },
  title: { size: 20, weight: 'bold', ink: 'text' },
  subtitle: { size: 10.5, weight: 'regular', ink: 'soft' },
  heading: { size: 12, weight: 'bold', ink: 'text' },
  body: { size: 10, weight: 'regular', ink: 'text' },
  strong: { size: 10, weight: 'bold', ink: 'text' },
  alert: { size: 10, weight: 'bold', ink: 'alert' },
  label: { size: 8, weight: 'bold', ink: 'brand' },
  small: { size: 8, weight: 'regular', ink: 'soft' },
  dense: { size: 8, weight: 'regular', ink: 'text' },
  denseStrong: { size: 8, weight: 'bold', ink: 'text' },
  tiny: { size: 7, weight: 'regular', ink: 'soft' },
} satisfies Record<string, TextStyle>;
