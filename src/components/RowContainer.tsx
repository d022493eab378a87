import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';

import { SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';

interface RowContainerProps extends PropsWithChildren, AccessibilityProps {
  onPress?: () => void;
}

/** The padding, touch size and pressed state of every row. Without `onPress` it is not a control. */
export function RowContainer({
  onPress,
  role = 'button',
  children,
  ...accessibilityProps
}: RowContainerProps): ReactElement {
  const styles = useStyles();

  if (!onPress) {
    return <View style={styles.row}>{children}</View>;
  }
  return (
    <Pressable
      role={role}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...accessibilityProps}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.neutralTint },
}));
