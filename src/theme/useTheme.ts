import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { COLOR_SCHEMES, type Colors } from './colors';
import { LARGE_FONT_SCALE } from './typography';

export function useSchemeName(): keyof typeof COLOR_SCHEMES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return COLOR_SCHEMES[useSchemeName()];
}

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}

/** Builds a style sheet once for each colour scheme and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLOR_SCHEMES.light)),
    dark: StyleSheet.create(buildStyles(COLOR_SCHEMES.dark)),
  };

  return function useStyles() {
    return styleSheets[useSchemeName()];
  };
}
