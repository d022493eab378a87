import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { MIN_TOUCH_SIZE, PRESSED_OPACITY, RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TOAST_ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
} satisfies Record<string, IconName>;

const DURATION_MS = 4000;
const EXTENDED_DURATION_MS = 8000;

/** Clears the tab bar, and a `BottomBar` with one row of buttons and a caption. */
const BOTTOM_OFFSET = 108;

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastOptions {
  message: string;
  type?: keyof typeof TOAST_ICONS;
  action?: ToastAction;
}

export function showToast({ message, type = 'info', action }: ToastOptions): void {
  const visibilityTime = action || type === 'error' ? EXTENDED_DURATION_MS : DURATION_MS;
  Toast.show({ type, text1: message, visibilityTime, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
}

type ToastParams = ToastConfigParams<{ action?: ToastAction }>;

function ToastCard({ icon, params }: { icon: IconName; params: ToastParams }): ReactElement | null {
  const styles = useStyles();
  const { text1: message, isVisible, hide, props } = params;
  const { action } = props;

  // The library keeps a dismissed toast mounted, where a screen reader could still reach its action.
  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.card}>
      <Icon name={icon} color="onInverseSurface" />
      <AppText role="alert" variant="smallStrong" color="onInverseSurface" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Pressable
          role="button"
          onPress={() => {
            hide();
            action.onPress();
          }}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <AppText variant="bodyStrong" color="inverseAccent">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = Object.fromEntries(
  Object.entries(TOAST_ICONS).map(([type, icon]) => [
    type,
    (params: ToastParams) => <ToastCard icon={icon} params={params} />,
  ]),
);

/** Hosts the toasts. A native modal screen covers the app's host, so it renders one of its own. */
export function AppToast(): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, paddingVertical: SPACING.lg },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
}));
