import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest } = configPlugins;

function disableRtlSupport(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:supportsRtl'] = 'false';
  return config;
}

/** In a right-to-left locale, Android would mirror every row and so reverse a sentence's tiles. */
export const withLeftToRightLayout = (config) => withAndroidManifest(config, disableRtlSupport);
