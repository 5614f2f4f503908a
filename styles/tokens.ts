import type { TextStyle, ViewStyle } from 'react-native';

export const palette = {
  accent: '#0A7EA4',
  accentOnTint: '#065D7A',
  accentTint: '#E7F2F6',
  accentWash: '#F3F9FA',
  onAccent: '#FFFFFF',
  text: '#11181C',
  secondary: '#687076',
  secondaryOnTint: '#666666',
  error: '#C62828',
  page: '#FFFFFF',
  muted: '#F5F5F5',
  search: '#F9F9F9',
  cardBorder: '#E1E3E5',
  inputBorder: '#868C92',
  scrim: 'rgba(0, 0, 0, 0.5)',
} as const;

/** Text on its tint, each with a contrast of 4.5 or more. */
export const tints = {
  warning: { text: '#8A5300', ground: '#FFF3CD' },
  success: { text: '#1B5E20', ground: '#DBEFDC' },
  danger: { text: '#B71C1C', ground: '#FDD9D7' },
  info: { text: '#1565C0', ground: '#D3EAFD' },
  accent: { text: palette.accentOnTint, ground: palette.accentTint },
} as const;

export type Tint = keyof typeof tints;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { control: 8, tile: 12, round: 999 } as const;

export const size = {
  tap: 44,
  control: 48,
  addButton: 56,
  thumbnail: 56,
  tabBar: 56,
  textArea: 88,
  iconSmall: 16,
  icon: 24,
  iconLarge: 48,
  /** The narrowest that half of a row may get, at normal text size, before the row stacks. */
  halfRow: 128,
  /** The width that a figure has on a small phone, in a card and beside a thumbnail. */
  figure: 232,
  dialog: 400,
  sheet: 600,
  column: 480,
} as const;

/** For the parts that a browser or a library would set in a font of its own. */
export const SYSTEM_FONT = 'System';

export const typography = {
  caption: { fontSize: 12 },
  small: { fontSize: 14 },
  smallStrong: { fontSize: 14, fontWeight: '600' },
  body: { fontSize: 16 },
  label: { fontSize: 16, fontWeight: '500' },
  strong: { fontSize: 16, fontWeight: '700' },
  title: { fontSize: 18, fontWeight: '700' },
  section: { fontSize: 20, fontWeight: '700' },
  figure: { fontSize: 24, fontWeight: '700' },
  hero: { fontSize: 32, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

/** Text follows the device's setting up to `scale`, or `compactScale` in bars, and never grows past `fontSize`. */
export const LARGE_TEXT = { scale: 2, compactScale: 1.5, fontSize: 36 } as const;

export const elevation = {
  card: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.1)' },
  floating: { boxShadow: '0 3px 8px rgba(0, 0, 0, 0.25)' },
} as const satisfies Record<string, ViewStyle>;

export const opacity = { pressed: 0.6, disabled: 0.45 } as const;
