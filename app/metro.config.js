const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Settings are inlined into the bundle, so a changed one must miss Metro's cache.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;
