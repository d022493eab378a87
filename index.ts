import { registerApp } from './src/registerApp';
import { unconnectedBilling } from './src/services/billing';
import { deviceServices } from './src/services/deviceServices';
import { createPush } from './src/services/push';

const apiBaseUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiBaseUrl !== 'string' || !/^https?:\/\/./.test(apiBaseUrl)) {
  throw new Error(
    `Invalid EXPO_PUBLIC_API_URL ${JSON.stringify(apiBaseUrl)}: set it to the server's address, such as https://api.example.com, and build the app again`,
  );
}

const legalUrls = {
  terms: process.env.EXPO_PUBLIC_TERMS_URL as string | undefined,
  privacyPolicy: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL as string | undefined,
};

registerApp({
  ...deviceServices,
  apiBaseUrl,
  legalUrls,
  billing: unconnectedBilling,
  push: createPush(),
});
