import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** A screen's main actions, within reach of the thumb. It is the last child of a `Screen`. */
export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  // The keyboard and the tab bar each clear the home indicator already.
  const bottomInset = isKeyboardVisible || isInTab ? 0 : insets.bottom;

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottomInset, SPACING.md) }]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    // With a banner and large text, the bar would be taller than a small screen.
    maxHeight: '60%',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
}));
