import { Assets } from '@react-navigation/elements';
import { Asset } from 'expo-asset';

/** React Native Web ignores `thumbColor` while a switch is on, and draws the thumb teal. */
const SWITCH_THUMB_CSS = 'div:has(+ input[role="switch"]) { background-color: white !important }';

/** Corrects what the browser draws differently from a phone. */
export function preparePage(): void {
  const style = document.createElement('style');
  style.textContent = SWITCH_THUMB_CSS;
  document.head.append(style);

  // The browser's back arrow is an image, which could not be fetched after going offline.
  for (const assetModule of Assets as number[]) {
    const image = document.createElement('img');
    image.hidden = true;
    image.src = Asset.fromModule(assetModule).uri;
    document.body.append(image);
  }
}
