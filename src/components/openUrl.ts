import { Linking } from 'react-native';

import { showToast } from './AppToast';

/** Hands `url` to the system, and shows `failureMessage` if no app accepts it. */
export function openUrl(url: string, failureMessage: string): void {
  Linking.openURL(url).catch(() => showToast({ type: 'error', message: failureMessage }));
}
