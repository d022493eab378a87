import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { runBackgroundRefresh } from '../src/redux/lifecycle';
import { getAppStore } from '../src/redux/store';
import { registerApp } from '../src/registerApp';
import { deviceServices } from '../src/services/deviceServices';
import { createFakeBilling } from './billing.fake';
import { createBrowserServices } from './browser/browserServices';
import type { SharedFile } from './browser/documents';
import { preparePage } from './browser/preparePage';
import type { DevControls } from './devControls';
import { DevPanel } from './panel/DevPanel';
import { createServerControls } from './panel/serverControls';
import { createFakePush } from './push.fake';

const API_PORT = 4000;

const LEGAL_URLS = {
  terms: 'https://example.com/terms',
  privacyPolicy: 'https://example.com/privacy',
};

const isBrowser = Platform.OS === 'web';

/** The server's dev entry runs on the same machine as Metro. */
function getApiBaseUrl(): string {
  const configuredUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof configuredUrl === 'string' && configuredUrl !== '') return configuredUrl;
  const metroHost = isBrowser ? window.location.host : Constants.expoConfig?.hostUri;
  return `http://${new URL(`http://${metroHost ?? 'localhost'}`).hostname}:${API_PORT}`;
}

const sharedFiles: SharedFile[] = [];
const platformServices = isBrowser ? createBrowserServices(sharedFiles) : deviceServices;
const billing = createFakeBilling(platformServices);
const push = createFakePush(console.info);
const services = {
  ...platformServices,
  apiBaseUrl: getApiBaseUrl(),
  legalUrls: LEGAL_URLS,
  billing,
  push,
};

const controls: DevControls = {
  billing,
  push,
  sharedFiles,
  runBackgroundTask: () => getAppStore(services).dispatch(runBackgroundRefresh()),
};
globalThis.kerbcheckDev = controls;

const isPanelHidden = isBrowser && new URLSearchParams(window.location.search).has('hidePanel');
const server = createServerControls(services.apiBaseUrl);

if (isBrowser) preparePage();
registerApp(services, !isPanelHidden && createElement(DevPanel, { controls, server }));
