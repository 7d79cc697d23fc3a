import {COLORS, TINTS} from '../../../domain/brand/palette';

export const colors = {
  ...COLORS,
  onBrand: '#FFFFFF',
  brandPanel: 'rgba(29, 26, 73, 0.32)',
  brandTrack: 'rgba(255, 255, 255, 0.3)',
  scrim: 'rgba(29, 26, 73, 0.6)',
  transparent: 'transparent',
} as const;

export const tints = TINTS;

export type ColorName = keyof typeof colors;

export type Tone = keyof typeof tints;
