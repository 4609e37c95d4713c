import { withAndroidBackup } from './plugins/withAndroidBackup.js';
import { withLeftToRightLayout } from './plugins/withLeftToRightLayout.js';
import { withOpaqueIosIcons } from './plugins/withOpaqueIosIcons.js';
import { APP_ICONS, nativeIconName } from './src/shared/mascot/appIcons.js';
import { darkColors, lightColors } from './src/shared/theme/colors.js';

/** Expo's settings, for a project that finds this folder at `home`. */
export function describeApp(home) {
  const asset = (name) => `${home}/assets/${name}`;
  const [mainIcon, ...otherIcons] = APP_ICONS.map(({ id, ground }) => ({
    name: nativeIconName(id),
    ios: asset(`icons/${id}.png`),
    android: { foregroundImage: asset(`icons/${id}-adaptive.png`), backgroundColor: ground },
  }));

  return {
    name: 'Fole',
    slug: 'fole',
    scheme: 'fole',
    version: '1.0.0',
    description: 'Albanian, a few minutes a day. Works offline. No ads, no tracking.',
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    icon: mainIcon.ios,
    ios: {
      bundleIdentifier: 'app.fole',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      // Without this, a guest's progress would not be restored on a new iPhone.
      infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
      package: 'app.fole',
      adaptiveIcon: { ...mainIcon.android, monochromeImage: asset('monochrome.png') },
      // Each alternate icon is given these filters, and without them would open no fole:// link.
      intentFilters: [
        { action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'], data: { scheme: 'fole' } },
      ],
      // Where the phone grants it, a reminder comes on the minute.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // Expo's template declares these, and the app uses none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    web: { output: 'single', favicon: asset('favicon.png') },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-audio',
        {
          microphonePermission:
            'Fole records your answer so that you can hear it back. It stays on this device.',
          enableBackgroundPlayback: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      withAndroidBackup,
      withLeftToRightLayout,
      '@react-native-community/datetimepicker',
      ['expo-alternate-app-icons', otherIcons],
      withOpaqueIosIcons,
      ['expo-notifications', { icon: asset('notification.png'), color: lightColors.action }],
      [
        'expo-splash-screen',
        {
          image: asset('splash.png'),
          imageWidth: 190,
          backgroundColor: lightColors.page,
          dark: { backgroundColor: darkColors.page },
        },
      ],
    ],
  };
}

export default () => describeApp('.');
