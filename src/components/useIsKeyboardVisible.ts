import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Android reports the keyboard only after it has moved. */
const EVENT_NAMES =
  Platform.OS === 'ios'
    ? ({ show: 'keyboardWillShow', hide: 'keyboardWillHide' } as const)
    : ({ show: 'keyboardDidShow', hide: 'keyboardDidHide' } as const);

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(EVENT_NAMES.show, () => setIsVisible(true)),
      Keyboard.addListener(EVENT_NAMES.hide, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isVisible;
}
