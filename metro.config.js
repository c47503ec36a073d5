const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so start-up pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The web bundle has the app config inlined, and the cache would keep an earlier build's DSN.
config.cacheVersion = `dsn:${process.env.SENTRY_DSN ?? ''}`;

module.exports = config;
