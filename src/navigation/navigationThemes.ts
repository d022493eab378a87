import type { Theme } from '@react-navigation/native';

import { COLOR_SCHEMES } from '../theme/colors';
import { FONT_FAMILIES } from '../theme/typography';

function createNavigationTheme(schemeName: keyof typeof COLOR_SCHEMES): Theme {
  const colors = COLOR_SCHEMES[schemeName];

  return {
    dark: schemeName === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal' },
      bold: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
    },
  };
}

export const NAVIGATION_THEMES = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};
