const { getDefaultConfig } = require('expo/metro-config');

/** Metro's settings for the Expo project at `projectRoot`. */
module.exports = function describeBundler(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Pack data and the web's animation player are files to fetch, not code to bundle.
  config.resolver.assetExts.push('fole', 'wasm');
  return config;
};
