import assert from 'node:assert/strict';
import { it } from 'node:test';
import { colours, tones } from '../../src/theme';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair: string[]) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

it('holds every text colour to 4.5:1 on the grounds it is used on', () => {
  const inks = [
    colours.text,
    colours.soft,
    colours.muted,
    colours.primary,
    ...Object.values(tones).map(({ ink }) => ink),
  ];
  const pairs = [
    ...inks.flatMap((ink) => [colours.card, colours.page, colours.inset].map((ground) => [ink, ground])),
    ...Object.values(tones).flatMap(({ ink, tint }) => [ink, colours.text, colours.soft].map((text) => [text, tint])),
    ...[colours.primary, colours.primaryDark, colours.error, colours.soil].map((ground) => [colours.onDark, ground]),
  ];
  assert.deepEqual(
    pairs.filter((pair) => contrast(...pair) < 4.5),
    [],
  );
});
