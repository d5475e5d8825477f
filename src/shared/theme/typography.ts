import type { TextStyle } from 'react-native';

/** A weight is selected by family: `fontWeight` makes Android fall back to the system font. */
export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

export const TEXT_STYLES = {
  screenTitle: {
    fontFamily: FONT_FAMILY.extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  barTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 18, lineHeight: 24 },
  reading: { fontFamily: FONT_FAMILY.regular, fontSize: 18, lineHeight: 27 },
  readingStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 18, lineHeight: 27 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 24 },
  cardTitle: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONT_FAMILY.bold, fontSize: 16, lineHeight: 22 },
  chip: { fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: FONT_FAMILY.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text that is already large grows less, so that its words still fit a narrow screen. */
export const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  screenTitle: 1.4,
  heading: 1.6,
};

export const MAX_BAR_FONT_SCALE = 1.3;
export const MAX_TAB_LABEL_FONT_SCALE = 1.1;
