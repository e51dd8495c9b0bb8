const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBuildSettings } = require('./buildSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The workspace hoists node_modules, and the shared rules are imported as source.
  watchFolders: ['node_modules', 'packages/domain'].map(folder =>
    path.resolve(__dirname, '../..', folder),
  ),
  // Babel writes the settings into the code, so cached output must follow them.
  cacheVersion: JSON.stringify(readBuildSettings(process.env, false)),
});
