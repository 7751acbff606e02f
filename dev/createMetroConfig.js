const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

/** Returns the Metro configuration of the development entry in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts = appConfig.resolver.assetExts;
  // The app's source lies above the entry's root.
  config.watchFolders = [path.resolve(projectRoot, '../..')];
  return config;
}

module.exports = { createMetroConfig };
