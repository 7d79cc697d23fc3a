/** The app's colours, so that a state looks the same in print. */
export const COLORS = {
  ink: '#1D1A49',
  muted: '#5F5D85',
  page: '#F7F6FB',
  field: '#F1F0F9',
  track: '#E8E7F2',
  outline: '#8684A8',
  blue: '#1266B8',
  violet: '#6F42C8',
  green: '#2F6B00',
  amber: '#9A4A00',
  red: '#BD1B1B',
  magenta: '#9C2494',
} as const;

export const TINTS = {
  muted: '#E8E7F2',
  blue: '#E3F0FC',
  violet: '#EFE8FC',
  green: '#EAF5D9',
  amber: '#FFF0DC',
  red: '#FDE8E8',
  magenta: '#FAE6F8',
} as const;

export type ColorName = keyof typeof COLORS;

export type Tone = keyof typeof TINTS;

/** In points, like every length in the layout kit. */
export const FONT_SIZES = {
  title: 17,
  heading: 12,
  name: 11,
  body: 9.5,
  table: 8.5,
  small: 7.5,
} as const;
