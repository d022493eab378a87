import type { TextStyle } from 'react-native';

/** One family a weight, because Android does not select a runtime font's weight by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  mono: 'IBMPlexMono_500Medium',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.3 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.2 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  smallStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: FONT_FAMILIES.mono, fontSize: 14, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Layouts are designed to keep text whole up to this system font scale. */
export const MAX_FONT_SCALE = 2;

/** Above this scale decoration gives way to text, and text in a fixed space stops growing. */
export const LARGE_FONT_SCALE = 1.3;
