import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { BrandHeader } from '../../components/BrandHeader';
import { BrandMark } from '../../components/BrandMark';
import { SearchField } from '../../components/SearchField';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import { MAX_QUERY_LENGTH } from '../../domain/limits';
import { SPACING } from '../../theme/metrics';

/** Sizes are in points, divided by the font scale. */
const MIN_QUESTION_HEIGHT = 700;

/** A placeholder cannot wrap, so a narrower screen gets a shorter one. */
function getPlaceholder(width: number): string {
  if (width >= 390) return 'Name, postcode or registration number';
  return width >= 290 ? 'Name, postcode or number' : 'Name or number';
}

interface SearchHeaderProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchHeader({ text, onChangeText, onSubmit }: SearchHeaderProps): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <BrandHeader>
      {text === '' && !isKeyboardVisible && (
        <Animated.View entering={FadeIn} style={styles.introduction}>
          <View style={styles.brand}>
            <BrandMark />
            <AppText variant="heading" color="onBrand">
              Kerbcheck
            </AppText>
          </View>
          {height / fontScale >= MIN_QUESTION_HEIGHT && (
            <AppText role="heading" variant="display" color="onBrand">
              Who’s taking{'\n'}your waste?
            </AppText>
          )}
        </Animated.View>
      )}
      <SearchField
        label="Search by name, postcode or registration number"
        placeholder={getPlaceholder(width / fontScale)}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
      />
    </BrandHeader>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.lg, paddingHorizontal: SPACING.xxs },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
