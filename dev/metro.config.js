const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro watches only the project root, which is dev/ here, while src/ is in its parent.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
