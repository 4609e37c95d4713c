const { getDefaultConfig } = require('expo/metro-config');

/** Metro's settings for the Expo project at `projectRoot`. */
module.exports = function describeBundler(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Pack data and the web's animation player are files to fetch, not code to bundle.
  config.resolver.assetExts.push('fole', 'wasm');
  // Settings are written into the code, so code cached under other settings must not be reused.
  config.cacheVersion = JSON.stringify(
    Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
  );
  return config;
};
