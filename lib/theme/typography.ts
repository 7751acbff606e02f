export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  condensed: 'BarlowCondensed_600SemiBold',
  condensedBold: 'BarlowCondensed_700Bold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.condensedBold, fontSize: 38, lineHeight: 44 },
  title: { fontFamily: FONTS.condensedBold, fontSize: 32, lineHeight: 37 },
  heading: { fontFamily: FONTS.condensed, fontSize: 23, lineHeight: 27 },
  figure: { fontFamily: FONTS.condensed, fontSize: 26, lineHeight: 31 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  support: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  supportStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12.5, lineHeight: 17 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: FONTS.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
