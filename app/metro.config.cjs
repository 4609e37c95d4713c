const config = require('./describeBundler.cjs')(__dirname);

// An export writes the settings into the code, so code cached under others must not be reused.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
);

module.exports = config;
