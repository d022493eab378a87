import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';

/** The navy panel at the top of a screen. It extends under the status bar and lightens its icons. */
export function BrandHeader({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    backgroundColor: colors.brand,
  },
}));
