export const colours = {
  primary: '#1F7A1F',
  primaryDark: '#155E15',
  primaryLight: '#E4F3E1',
  soil: '#8B6244',
  soilLight: '#F8F3EE',
  border: '#D9EAD3',
  borderStrong: '#B6D7A8',
  borderLight: '#E8F5E8',
  page: '#F8FBF8',
  inset: '#F7F9F7',
  card: '#FFFFFF',
  /** Behind fields when there is no base map. */
  ground: '#EEF1E6',
  text: '#1C3D1C',
  soft: '#4A5C4A',
  muted: '#6B7280',
  error: '#C02626',
  warning: '#B45309',
  onDark: '#FFFFFF',
  scrim: 'rgba(16, 36, 16, 0.45)',
} as const;

/** Each tone is an ink that is readable on its own tint, and on cards. */
export const tones = {
  primary: { ink: colours.primaryDark, tint: colours.primaryLight },
  neutral: { ink: colours.soft, tint: '#EEF2EE' },
  soil: { ink: colours.soil, tint: colours.soilLight },
  success: { ink: '#047857', tint: '#D1FAE5' },
  warning: { ink: colours.warning, tint: '#FEF3C7' },
  error: { ink: colours.error, tint: '#FFF5F5' },
  info: { ink: '#1D4ED8', tint: '#DBEAFE' },
  violet: { ink: '#6D28D9', tint: '#EDE9FE' },
  teal: { ink: '#0E7490', tint: '#CFFAFE' },
  orange: { ink: '#C2410C', tint: '#FFF7ED' },
} as const;
export type Tone = keyof typeof tones;

export const gradients = {
  action: [colours.primary, colours.primaryDark],
  bar: [colours.card, colours.inset],
  wash: [colours.soilLight, colours.card, colours.borderLight],
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { sm: 8, md: 12, lg: 16, chip: 20, sheet: 24, round: 999 } as const;

export const sizes = { touch: 48, tile: 44, icon: 22, smallIcon: 15, column: 460, content: 760, wide: 720 } as const;

export const fonts = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' } as const;

export const typeScale = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  figure: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} as const;

export const shadows = {
  low: { boxShadow: '0 2px 4px rgba(31, 122, 31, 0.07)' },
  mid: { boxShadow: '0 4px 8px rgba(31, 122, 31, 0.14)' },
  high: { boxShadow: '0 6px 12px rgba(21, 94, 21, 0.24)' },
} as const;
