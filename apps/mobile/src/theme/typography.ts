import type { TextStyle } from 'react-native';

/** PostScript names, which are also the file names, so that one value serves iOS and Android. */
export const fonts = {
  display: 'SpaceGrotesk-SemiBold',
  displayBold: 'SpaceGrotesk-Bold',
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semiBold: 'Geist-SemiBold',
  mono: 'GeistMono-Regular',
  monoMedium: 'GeistMono-Medium',
} as const;

export const textVariants = {
  display: { fontFamily: fonts.display, fontSize: 36, lineHeight: 39, letterSpacing: -0.9 },
  title: { fontFamily: fonts.display, fontSize: 32, lineHeight: 37, letterSpacing: -0.8 },
  heading: { fontFamily: fonts.display, fontSize: 24, lineHeight: 27, letterSpacing: -0.5 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: fonts.medium, fontSize: 13.5, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.monoMedium,
    fontSize: 11.5,
    lineHeight: 15,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16 },
  badge: {
    fontFamily: fonts.monoMedium,
    fontSize: 10.5,
    lineHeight: 13,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
