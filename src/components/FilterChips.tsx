import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { RadioOption } from './RadioOption';
import type { SelectionProps } from './selection';

/** A single-choice row of pills. It fills the screen margins, or scrolls out to the edges. */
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
      contentContainerStyle={styles.content}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === selectedValue;
          return (
            <RadioOption
              key={option.label}
              isSelected={isSelected}
              onSelect={() => onSelect(option.value)}
              style={styles.option}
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
            </RadioOption>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { flexGrow: 1 },
  group: { flexGrow: 1, flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  option: { flexGrow: 1 },
  chip: {
    // All four nations and "All" fit across 390 points.
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
}));
