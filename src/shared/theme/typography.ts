import {Platform, type TextStyle} from 'react-native';

/** The file names equal the PostScript names, so one value works on iOS and Android. */
export const fonts = {
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  bold: 'IBMPlexSansArabic-Bold',
} as const;

export const typography = {
  figure: {fontFamily: fonts.bold, fontSize: 28, lineHeight: 38},
  title: {fontFamily: fonts.bold, fontSize: 24, lineHeight: 34},
  name: {fontFamily: fonts.medium, fontSize: 18, lineHeight: 27},
  large: {fontFamily: fonts.regular, fontSize: 18, lineHeight: 27},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 24},
  strong: {fontFamily: fonts.medium, fontSize: 16, lineHeight: 24},
  caption: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 21},
  label: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 21},
  tab: {fontFamily: fonts.medium, fontSize: 12, lineHeight: 18},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Aligns with the layout's start. Phones mirror `left` in right-to-left layouts; CSS does not. */
export const TEXT_ALIGN_START = Platform.select({
  web: 'start',
  default: 'left',
}) as TextStyle['textAlign'];
