import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'uk.kerbcheck.app';
const BRAND_COLOR = '#12264A';
const ACCENT_COLOR = '#1F4FD8';

type PrivacyManifest = NonNullable<NonNullable<ExpoConfig['ios']>['privacyManifests']>;

/** The reasons that React Native, AsyncStorage and the Expo modules give in their own manifests. */
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

/** The server stores linked data under the install ID. Counters and checks carry no identifier. */
const COLLECTED_DATA = [
  { type: 'DeviceID', isLinked: true, purpose: 'AppFunctionality' },
  { type: 'PurchaseHistory', isLinked: true, purpose: 'AppFunctionality' },
  { type: 'OtherUserContent', isLinked: true, purpose: 'AppFunctionality' },
  { type: 'SearchHistory', isLinked: false, purpose: 'AppFunctionality' },
  { type: 'ProductInteraction', isLinked: false, purpose: 'Analytics' },
  { type: 'OtherDiagnosticData', isLinked: false, purpose: 'Analytics' },
];

const PRIVACY_MANIFEST: PrivacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA.map(({ type, isLinked, purpose }) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
  })),
};

export const APP_CONFIG: ExpoConfig = {
  name: 'Kerbcheck',
  slug: 'kerbcheck',
  scheme: 'kerbcheck',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Handover records exist nowhere else, so they must survive a lost phone.
      RCTAsyncStorageExcludeFromBackup: false,
      // A development build reaches Metro and the API over HTTP on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    // The template and libraries request these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ACCENT_COLOR, defaultChannel: 'alerts' },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    'expo-background-task',
    './plugins/withAsyncStorageSize',
  ],
};

/** Expo sets NODE_ENV when it bundles. The EAS profile makes a cloud build fail before it compiles. */
function isReleaseBuild(): boolean {
  const profile: unknown = process.env.EAS_BUILD_PROFILE;
  return process.env.NODE_ENV === 'production' || profile === 'preview' || profile === 'production';
}

export default function getAppConfig(): ExpoConfig {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (isReleaseBuild() && (typeof apiUrl !== 'string' || !/^https?:\/\/./.test(apiUrl))) {
    throw new Error(
      `Invalid EXPO_PUBLIC_API_URL ${JSON.stringify(apiUrl)}: a release build needs the server's address, such as https://api.example.com`,
    );
  }
  return APP_CONFIG;
}
