import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from '../theme/metrics';

interface RadioOptionProps extends PropsWithChildren {
  isSelected: boolean;
  onSelect: () => void;
  style: StyleProp<ViewStyle>;
}

/** The touch target of one chip or segment. */
export function RadioOption({
  isSelected,
  onSelect,
  style,
  children,
}: RadioOptionProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={({ pressed }) => [styles.option, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
