import { HeaderHeightContext } from '@react-navigation/elements';
import { use, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/useTheme';

interface ScreenProps extends PropsWithChildren {
  /** For a screen with neither a native header nor a `BrandHeader` to clear the status bar. */
  hasTopInset?: boolean;
}

/** The root of every screen. It keeps its children, a `BottomBar` included, above the keyboard. */
export function Screen({ hasTopInset = false, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext);

  return (
    // Android needs padding too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.screen}
    >
      {hasTopInset && <View style={{ height: insets.top }} />}
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
