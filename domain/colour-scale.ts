/** Viridis, from its light end. Lightness falls steadily, so the order holds under any colour blindness. */
export const scaleColours = ['#FDE725', '#A0DA39', '#4AC16D', '#1FA187', '#277F8E', '#365C8D', '#46327E'] as const;

export const NO_DATA_COLOUR = '#D3D6CE';

type Rgb = [red: number, green: number, blue: number];

const stops = scaleColours.map((colour) => parseInt(colour.slice(1), 16));

/** The scale's colour from 0, the lowest value, to 1, the highest. */
export function rgbAt(share: number): Rgb {
  const along = Math.min(Math.max(share, 0), 1) * (stops.length - 1);
  const from = stops[Math.floor(along)] ?? 0;
  const to = stops[Math.ceil(along)] ?? 0;
  const mix = (shift: number) => {
    const low = (from >> shift) & 255;
    return Math.round(low + (((to >> shift) & 255) - low) * (along % 1));
  };
  return [mix(16), mix(8), mix(0)];
}

/** Where a value lies between two others. If they are equal, every value is in the middle. */
export const shareOf = (value: number, min: number, max: number) => (max > min ? (value - min) / (max - min) : 0.5);

/** A value's colour as `#rrggbb`. */
export function colourFor(value: number | null | undefined, min: number, max: number): string {
  if (typeof value !== 'number' || Number.isNaN(value)) return NO_DATA_COLOUR;
  const channels = rgbAt(shareOf(value, min, max)).map((channel) => channel.toString(16).padStart(2, '0'));
  return `#${channels.join('')}`;
}
