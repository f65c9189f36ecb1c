import { colours, tones } from '../../theme';

/** Chosen to read both on plain ground and on satellite pictures. */
export const mapColours = {
  field: '#A9D18E',
  neighbour: '#DDE5CF',
  chosenField: '#4FA64A',
  outline: '#3F6238',
  chosenOutline: colours.card,
  chosenCasing: colours.text,
  clear: '#FFFFFF00',
  rule: 'rgba(74, 92, 74, 0.07)',
  /** Behind words that sit on the map. */
  plate: 'rgba(255, 255, 255, 0.9)',
  control: 'rgba(22, 46, 22, 0.9)',
  self: tones.info.ink,
  trace: tones.info.ink,
  gap: tones.orange.ink,
} as const;

/** A `#rrggbb` colour, partly see-through. */
export const faded = (colour: string, opacity: number) =>
  colour +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

/** A crop's name is always written beside its colour. */
export const cropPalette = [
  '#EBC85F',
  '#8CC063',
  '#E9975B',
  '#7FAEDC',
  '#5DB8A0',
  '#D99AB9',
  '#AE9BDB',
  '#B09468',
  '#C9D94F',
  '#8FD8E8',
] as const;
