import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

async function runAutolinking(command, platform, cwd) {
  const args = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse((await promisify(execFile)('npx', ['--no', ...args], { cwd })).stdout);
}

async function listNativeModules(platform, projectDirectory) {
  const { modules } = await runAutolinking('resolve', platform, projectDirectory);
  const { dependencies } = await runAutolinking('react-native-config', platform, projectDirectory);
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

test.each(['ios', 'android'])(
  'the %s development build links every native module of the app',
  async (platform) => {
    const [appModules, devModules] = await Promise.all([
      listNativeModules(platform, '.'),
      listNativeModules(platform, 'dev'),
    ]);

    expect(appModules).toContain('react-native-webrtc');
    expect(devModules).toEqual(expect.arrayContaining(appModules));
  },
);
