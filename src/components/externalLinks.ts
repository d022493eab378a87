import { Linking } from 'react-native';

import { showToast } from './AppToast';

function openUrl(url: string, failureMessage: string): void {
  Linking.openURL(url).catch(() => showToast({ type: 'error', message: failureMessage }));
}

export function openWebPage(url: string): void {
  openUrl(url, 'Couldn’t open your browser.');
}

export function callNumber(phoneNumber: string): void {
  openUrl(
    `tel:${phoneNumber.replaceAll(' ', '')}`,
    `Couldn’t start the call. Dial ${phoneNumber}.`,
  );
}
