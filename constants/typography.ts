import { Platform, type TextStyle } from 'react-native';

export const FONT_NAMES = {
  display: 'BebasNeue',
  text: 'Manrope-Medium',
  bold: 'Manrope-Bold',
} as const;

/** A browser would otherwise draw the letters that a font lacks in its serif default. */
function family(name: string): string {
  return Platform.OS === 'web' ? `${name}, sans-serif` : name;
}

export const fonts = {
  display: family(FONT_NAMES.display),
  text: family(FONT_NAMES.text),
  bold: family(FONT_NAMES.bold),
} as const;

/** Text follows the system's size up to this factor. iOS goes on to 3.6. */
export const LARGEST_SCALE = 2;

export const typography = {
  poster: { fontFamily: fonts.display, fontSize: 44, lineHeight: 48 },
  title: { fontFamily: fonts.display, fontSize: 30, lineHeight: 34 },
  heading: { fontFamily: fonts.display, fontSize: 24, lineHeight: 28 },
  label: { fontFamily: fonts.display, fontSize: 20, lineHeight: 24 },
  /** A person's name as a title: the display font has no lower case. */
  name: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  /** The least size at which white on orange has enough contrast. */
  longName: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 23 },
  body: { fontFamily: fonts.text, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.text, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
