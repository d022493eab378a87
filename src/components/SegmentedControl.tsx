import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles, useHasLargeText } from '../theme/useTheme';
import { AppText } from './AppText';
import { RadioOption } from './RadioOption';
import type { SelectionProps } from './selection';

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <RadioOption
            key={option.label}
            isSelected={isSelected}
            onSelect={() => onSelect(option.value)}
            style={[
              styles.segment,
              !hasLargeText && styles.equalSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <AppText variant="smallStrong" color={isSelected ? 'text' : 'textSecondary'} isCentered>
              {option.label}
            </AppText>
          </RadioOption>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: colors.neutralTint,
  },
  segment: {
    flexGrow: 1,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    // A border in the track's colour insets the segment without shrinking its touch target.
    borderWidth: 3,
    borderColor: colors.neutralTint,
  },
  // Large labels keep their own widths, since an equal share could break a word.
  equalSegment: { flexBasis: 0 },
  selectedSegment: { backgroundColor: colors.surfaceRaised },
}));
