module.exports = { extends: '@jalon/mobile/babel.config.js' };
