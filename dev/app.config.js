// Expo transpiles only the configuration file itself, not the TypeScript that it requires.
const { require: requireTypeScript } = require('tsx/cjs/api');

module.exports = requireTypeScript('../app.config.ts', module.filename).default;
