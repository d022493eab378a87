module.exports = require('../app.config.ts').default;
