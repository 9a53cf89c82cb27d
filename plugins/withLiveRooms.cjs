const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

// The class is in modules/live-room-service.
const SERVICE_ATTRIBUTES = {
  'android:name': 'expo.modules.liveroomservice.LiveRoomService',
  'android:exported': 'false',
  'android:foregroundServiceType': 'mediaPlayback|microphone',
};

const ANDROID_PERMISSIONS = [
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.WAKE_LOCK',
];

function withForegroundService(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== SERVICE_ATTRIBUTES['android:name'],
    );
    application.service = [...otherServices, { $: SERVICE_ATTRIBUTES }];
    return modConfig;
  });
}

function withBackgroundAudio(config) {
  return withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes ?? [];
    modConfig.modResults.UIBackgroundModes = [...new Set([...modes, 'audio'])];
    return modConfig;
  });
}

/** Declares what Android and iOS require for a session's sound to continue in the background. */
module.exports = function withLiveRooms(config) {
  const configWithPermissions = AndroidConfig.Permissions.withPermissions(
    config,
    ANDROID_PERMISSIONS,
  );
  return withBackgroundAudio(withForegroundService(configWithPermissions));
};
