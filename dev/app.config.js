// Expo transpiles only the configuration file itself, not the TypeScript that it requires.
const { require: requireTypeScript } = require('tsx/cjs/api');

const { APP_CONFIG } = requireTypeScript('../app.config.ts', module.filename);
const { name, slug, scheme, version, orientation, userInterfaceStyle, ios, android } = APP_CONFIG;

// This project only serves JavaScript. Icons and plugins belong to the native build at the root.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
