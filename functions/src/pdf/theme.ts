import {COLORS, TINTS} from '../../../domain/brand/palette';

export {COLORS, TINTS};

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
