import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as ExpoHaptics from 'expo-haptics';
import { AppState, Linking, Platform } from 'react-native';

import { backgroundTask } from './backgroundTask';
import { DocumentPreview } from './DocumentPreview';
import { documents } from './documents';
import { network } from './network';
import type { AppActivity, DeviceServices, Haptics, Links } from './types';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

const appActivity: AppActivity = {
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};

/** A device without a vibration motor rejects, which needs no handling. */
function playFeedback(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

const haptics: Haptics = {
  playSuccess: () => playFeedback(ExpoHaptics.notificationAsync()),
  playImpact: () => playFeedback(ExpoHaptics.impactAsync()),
};

const links: Links = {
  openSystemSettings: () => Linking.openSettings(),
  openSubscriptions: () => Linking.openURL(SUBSCRIPTIONS_URL),
};

export const deviceServices: DeviceServices = {
  appInfo: {
    platform: Platform.select({ ios: 'ios', android: 'android', default: 'other' }),
    appVersion: Constants.expoConfig?.version ?? '0.0.0',
  },
  clock: { now: () => new Date() },
  createUuid: randomUUID,
  storage: AsyncStorage,
  network,
  appActivity,
  backgroundTask,
  haptics,
  links,
  documents,
  DocumentPreview,
};
