import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { MIN_TOUCH_SIZE, PRESSED_OPACITY, RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles, useHasLargeText } from '../theme/useTheme';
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
/** With large text the buttons stack. */
const LARGE_TEXT_BOTTOM_OFFSET = 196;

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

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
  const hasLargeText = useHasLargeText();

  // The library keeps a dismissed toast mounted, where a screen reader could still reach its action.
  if (!isVisible) {
    return null;
  }
  return (
    <View style={[styles.card, hasLargeText && styles.stackedCard]}>
      <View style={styles.content}>
        <Icon name={icon} color="onInverseSurface" />
        <AppText role="alert" variant="smallStrong" color="onInverseSurface" style={styles.message}>
          {message}
        </AppText>
      </View>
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

/** Hosts the toasts of every screen. */
export function AppToast(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const bottomOffset = useHasLargeText() ? LARGE_TEXT_BOTTOM_OFFSET : BOTTOM_OFFSET;

  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + bottomOffset}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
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
  stackedCard: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 0,
    paddingBottom: SPACING.sm,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.lg },
  action: {
    alignItems: 'flex-end',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
}));
