import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

let outputDirectory;

async function readBundledSources(platform) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapName = (await readdir(directory)).find((name) => name.endsWith('.map'));
  return JSON.parse(await readFile(path.join(directory, mapName), 'utf8')).sources;
}

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'fondly-export-'));
  // The Hermes compiler in react-native has no Linux Arm build.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await promisify(execFile)(
    'expo',
    ['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeFlags],
    { env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
});

afterAll(() => rm(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('contains the app', async () => {
    expect(await readBundledSources(platform)).toContain('/App.js');
  });

  test('contains no dev, test or server code', async () => {
    const sources = await readBundledSources(platform);

    expect(sources.filter((source) => /^\/(dev|test|e2e|functions\/src)\//.test(source))).toEqual(
      [],
    );
  });
});
