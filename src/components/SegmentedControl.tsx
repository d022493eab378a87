import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { MIN_TOUCH_SIZE, PRESSED_OPACITY, RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import type { SelectionProps } from './selection';

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={({ pressed }) => [
              styles.segment,
              isSelected && styles.selectedSegment,
              pressed && styles.pressed,
            ]}
          >
            <AppText variant="smallStrong" color={isSelected ? 'text' : 'textSecondary'} isCentered>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: colors.neutralTint,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    // A border in the track's colour insets the segment without shrinking its touch target.
    borderWidth: 3,
    borderColor: colors.neutralTint,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised },
  pressed: { opacity: PRESSED_OPACITY },
}));
