import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

let iosPlist;
let androidManifest;
let androidStrings;

beforeAll(async () => {
  const { stdout } = await promisify(execFile)(
    'expo',
    ['config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  iosPlist = ios.infoPlist;
  androidManifest = android.manifest.manifest;
  androidStrings = android.strings.resources.string;
});

test.each(['Camera', 'Microphone', 'PhotoLibrary', 'Contacts'])(
  'iOS explains the %s permission in the app’s own words',
  (name) => {
    expect(iosPlist[`NS${name}UsageDescription`]).toMatch(/^Fondly /);
  },
);

test('audio is the only iOS background mode', () => {
  expect(iosPlist.UIBackgroundModes).toEqual(['audio']);
});

test.each(['WRITE_CONTACTS', 'SYSTEM_ALERT_WINDOW', 'READ_MEDIA_IMAGES'])(
  'Android drops the unused %s permission',
  (name) => {
    expect(androidManifest['uses-permission']).toContainEqual({
      $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
    });
  },
);

test('Android does not mirror the layout for a right-to-left system language', () => {
  expect(androidStrings).toContainEqual({
    $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
    _: 'false',
  });
});
