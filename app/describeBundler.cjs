const { getDefaultConfig } = require('expo/metro-config');

/** Metro's settings for the Expo project at `projectRoot`. */
module.exports = function describeBundler(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Pack data and the web's animation player are files to fetch, not code to bundle.
  config.resolver.assetExts.push('fole', 'wasm');
  // Terser's compress pass nearly doubles an export's CPU time and saves 3% after gzip.
  config.transformer.minifierConfig.compress = false;
  // Metro's default is a single worker on a 2-core machine.
  config.maxWorkers = Math.max(2, config.maxWorkers);
  return config;
};
