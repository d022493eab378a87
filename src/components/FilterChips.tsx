import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { MIN_TOUCH_SIZE, PRESSED_OPACITY, RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import type { SelectionProps } from './selection';

/** A single-choice row of pills. It goes inside the screen margins and scrolls out to the edges. */
export function FilterChips<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === selectedValue;
          return (
            <Pressable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(option.value)}
              style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <AppText
                  variant="smallStrong"
                  color={isSelected ? 'onInverseSurface' : 'text'}
                  isCentered
                >
                  {option.label}
                </AppText>
              </View>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  group: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  chip: {
    // All four nations and "All" fit across 390 points.
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
}));
