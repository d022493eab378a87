import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. It must state `badgeCount`, which screen readers do not read. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain';
  color?: ColorName;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = 'text',
  badgeCount = 0,
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        variant === 'outlined' && styles.outlined,
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1.2}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pressed: { opacity: PRESSED_OPACITY },
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
}));
