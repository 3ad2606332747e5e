const APP_ID = 'app.stillbrook';
const FACE_ID_PERMISSION = 'Stillbrook uses Face ID to unlock your journal.';
const FONTS_DIRECTORY = './node_modules/@expo-google-fonts';

// Android has no update at midnight, so the widgets refresh at its shortest period.
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const androidWidgets = {
  fonts: [
    `${FONTS_DIRECTORY}/inter/600SemiBold/Inter_600SemiBold.ttf`,
    `${FONTS_DIRECTORY}/literata/400Regular/Literata_400Regular.ttf`,
    `${FONTS_DIRECTORY}/literata/600SemiBold/Literata_600SemiBold.ttf`,
  ],
  widgets: [
    {
      name: 'VerseSmall',
      label: 'Verse reference',
      description: 'Today’s verse at a glance.',
      previewImage: './assets/images/widget-preview-small.png',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
    },
    {
      name: 'VerseMedium',
      label: 'Verse of the Day',
      description: 'A verse for each day, and a quick way to breathe or find calm.',
      previewImage: './assets/images/widget-preview-medium.png',
      minWidth: '250dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
    },
  ],
};

module.exports = {
  name: 'Stillbrook',
  slug: 'stillbrook',
  scheme: 'stillbrook',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [`group.${APP_ID}`] },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // The journal may leave the device only through the user's own backup account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundImage: './assets/images/adaptive-icon-background.png',
      monochromeImage: './assets/images/adaptive-icon.png',
    },
    // Libraries and the template declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-localization',
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#E1F2FF',
        dark: { image: './assets/images/splash-icon.png', backgroundColor: '#0B1722' },
      },
    ],
    [
      'expo-build-properties',
      // Notifee ships app.notifee:core inside its package. The path is relative to android/app.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    '@bacons/apple-targets',
    ['react-native-android-widget', androidWidgets],
    './plugins/withNotificationIcon',
    './plugins/withWearApp',
  ],
};
