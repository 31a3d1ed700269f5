const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the server address, so cached modules are valid for one address only.
  cacheVersion: `server:${process.env.BEATLINE_SERVER_URL ?? ''}`,
  // npm workspaces hoist packages to the repository root.
  watchFolders: ['../node_modules', '../api-client'].map(name => path.resolve(__dirname, name)),
});
