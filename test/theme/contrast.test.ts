import { hex as getContrastRatio } from 'wcag-contrast';

import { COLOR_SCHEMES, type ColorName } from '../../src/theme/colors';
import { TONE_STYLES } from '../../src/theme/tones';

type ColorPair = [foreground: ColorName, background: ColorName];

const TEXT_PAIRS: ColorPair[] = [
  ['text', 'background'],
  ['text', 'surface'],
  ['text', 'surfaceRaised'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'neutralTint'],
  ['accent', 'background'],
  ['accent', 'surface'],
  ['accent', 'accentTint'],
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ['onBrand', 'brand'],
  ['brandYellow', 'brand'],
  ['onInverseSurface', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
  ...Object.values(TONE_STYLES).flatMap(({ color, tint }): ColorPair[] => [
    [color, tint],
    [color, 'surface'],
    ['text', tint],
    ['accent', tint],
  ]),
];

describe.each(Object.entries(COLOR_SCHEMES))('the %s scheme', (_schemeName, colors) => {
  it.each(TEXT_PAIRS)('meets WCAG AA for %s text on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['surface', 'background'] as const)(
    'meets WCAG AA for a control’s outline on %s',
    (background) => {
      expect(getContrastRatio(colors.controlBorder, colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});
