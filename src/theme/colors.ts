/** The brand header looks the same in both schemes. Yellow appears only on `brand`. */
const BRAND_COLORS = {
  brand: '#12264A',
  onBrand: '#FFFFFF',
  brandYellow: '#FFD23F',
};

const LIGHT_COLORS = {
  ...BRAND_COLORS,
  background: '#F4F5F7',
  surface: '#FFFFFF',
  /** A surface on top of `neutralTint`, such as the selected segment. */
  surfaceRaised: '#FFFFFF',
  border: '#E2E5EB',
  /** The outline of an input, which needs a contrast of 3 against `surface`. */
  controlBorder: '#7F8A9D',
  scrim: '#0B122099',
  text: '#101B2E',
  textSecondary: '#525E73',
  accent: '#1F4FD8',
  accentTint: '#E7EDFD',
  onAccent: '#FFFFFF',
  inverseSurface: '#12264A',
  onInverseSurface: '#FFFFFF',
  inverseAccent: '#8FB0FF',
  success: '#0B6B3A',
  successTint: '#E1F5E9',
  warning: '#7A4A00',
  warningTint: '#FFF1D2',
  danger: '#B01E1E',
  dangerTint: '#FDE7E5',
  neutral: '#4A566B',
  neutralTint: '#E7EAF0',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...BRAND_COLORS,
  background: '#0B1220',
  surface: '#162033',
  surfaceRaised: '#364563',
  border: '#26334A',
  controlBorder: '#6B7993',
  scrim: '#000000B3',
  text: '#F1F4F9',
  textSecondary: '#A3AFC3',
  accent: '#8FB0FF',
  accentTint: '#1C2D54',
  onAccent: '#0B1220',
  inverseSurface: '#E4EAF6',
  onInverseSurface: '#0B1220',
  inverseAccent: '#1F4FD8',
  success: '#6FDBA0',
  successTint: '#12362A',
  warning: '#FFCB66',
  warningTint: '#3B2E10',
  danger: '#FF9A90',
  dangerTint: '#431D20',
  neutral: '#B4BFD1',
  neutralTint: '#222E44',
};

export const COLOR_SCHEMES = { light: LIGHT_COLORS, dark: DARK_COLORS };
