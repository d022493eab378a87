import { Platform } from 'react-native';

/** Points. `lg` is also the screen margin and the padding of a card. */
export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { chip: 8, control: 14, card: 16, header: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = Platform.OS === 'android' ? 48 : 44;

export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;
