const BACKGROUND_COLOR = '#0E0B12';
const CAMERA_PERMISSION =
  'Fondly uses the camera when you take a photo, record a video or go live.';
const MICROPHONE_PERMISSION =
  'Fondly uses the microphone when you record, go live or speak in a room.';

const PUBLIC_VARIABLE_NAMES = [
  'FONDLY_FIREBASE_API_KEY',
  'FONDLY_FIREBASE_PROJECT_ID',
  'FONDLY_FIREBASE_APP_ID',
  'FONDLY_TERMS_URL',
  'FONDLY_PRIVACY_URL',
  'FONDLY_SUPPORT_URL',
  'FONDLY_SENTRY_DSN',
];

/** Returns the Expo config of both entry points. `root` leads from the entry's directory to the repository's. */
exports.createExpoConfig = function createExpoConfig(root) {
  const mediaPermissions = {
    cameraPermission: CAMERA_PERMISSION,
    microphonePermission: MICROPHONE_PERMISSION,
  };
  return {
    name: 'Fondly',
    slug: 'fondly',
    scheme: 'fondly',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: `${root}/assets/icon.png`,
    ios: { bundleIdentifier: 'app.fondly' },
    android: {
      package: 'app.fondly',
      googleServicesFile: process.env.FONDLY_GOOGLE_SERVICES_FILE,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${root}/assets/adaptive-icon.png`,
        backgroundColor: BACKGROUND_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.WRITE_CONTACTS',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        { image: `${root}/assets/splash.png`, imageWidth: 96, backgroundColor: BACKGROUND_COLOR },
      ],
      ['expo-camera', { ...mediaPermissions, barcodeScannerEnabled: false }],
      [
        'expo-image-picker',
        {
          ...mediaPermissions,
          photosPermission: 'Fondly opens your library when you choose a photo or video.',
        },
      ],
      [
        'expo-audio',
        { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: true },
      ],
      [
        'expo-contacts',
        {
          contactsPermission:
            'Fondly checks which of your contacts are here. It never stores them.',
        },
      ],
      // The interface is in English, so a phone set to Arabic or Hebrew must not mirror it.
      ['expo-localization', { supportsRTL: false }],
      ['expo-notifications', { icon: `${root}/assets/notification-icon.png` }],
      ['@config-plugins/react-native-webrtc', mediaPermissions],
      `${root}/plugins/withLiveRooms.cjs`,
      'expo-video',
    ],
    extra: Object.fromEntries(PUBLIC_VARIABLE_NAMES.map((name) => [name, process.env[name] ?? ''])),
  };
};
