/** Shared by screens and PDFs, so that a state looks the same in print. */
export const COLORS = {
  ink: '#1D1A49',
  muted: '#5F5D85',
  page: '#F7F6FB',
  card: '#FFFFFF',
  field: '#F1F0F9',
  track: '#E8E7F2',
  outline: '#8684A8',
  blue: '#1266B8',
  violet: '#6F42C8',
  green: '#2F6B00',
  amber: '#9A4A00',
  red: '#BD1B1B',
  magenta: '#9C2494',
  teal: '#006B5A',
} as const;

/** Each tone's text colour has a contrast of at least 4.7:1 on its tint. */
export const TINTS = {
  muted: '#E8E7F2',
  blue: '#E3F0FC',
  violet: '#EFE8FC',
  green: '#EAF5D9',
  amber: '#FFF0DC',
  red: '#FDE8E8',
  magenta: '#FAE6F8',
  teal: '#DDF6F1',
} as const;
