const { version } = require('./package.json');

const BACKGROUND = { light: '#f4f7fb', dark: '#0b1220' };
const APPLICATION_ID = 'app.wingclock';

// A development build loads its JavaScript from Metro, so it alone keeps network access.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Wingclock',
  slug: 'wingclock',
  scheme: 'wingclock',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BACKGROUND.dark,
    },
    // Without these, Android schedules an inexact alarm that can be minutes late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      ...(isDevelopmentBuild ? [] : ['android.permission.INTERNET']),
    ],
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: '#0a5cc2' }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 128,
        backgroundColor: BACKGROUND.light,
        dark: { backgroundColor: BACKGROUND.dark },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};
