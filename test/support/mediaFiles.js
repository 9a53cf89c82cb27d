// Generates the kinds of file that phones produce, and inspects what the processor makes of them.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import sharp from 'sharp';

export const HEIC_PATH = fileURLToPath(new URL('./media/IMG_0001.HEIC', import.meta.url));
export const LOCATION_TAG = '+48.8577+002.2950/';
export const tools = {
  ffmpegPath: process.env.FFMPEG_PATH ?? 'ffmpeg',
  ffprobePath: process.env.FFPROBE_PATH ?? 'ffprobe',
};

const MIN_CHANNEL_DIFFERENCE = 60;
let rootDirectory;

export function createTemporaryDirectory() {
  rootDirectory ??= mkdtempSync(path.join(tmpdir(), 'fondly-test-'));
  return mkdtempSync(path.join(rootDirectory, 'files-'));
}

export function removeTemporaryFiles() {
  if (rootDirectory) rmSync(rootDirectory, { recursive: true });
  rootDirectory = undefined;
}

async function runTool(programPath, args) {
  const options = { encoding: 'buffer', maxBuffer: 2 ** 28 };
  return (await promisify(execFile)(programPath, ['-v', 'error', ...args].map(String), options))
    .stdout;
}

export async function writeTemporaryFile(name, content) {
  const filePath = path.join(createTemporaryDirectory(), name);
  await writeFile(filePath, content);
  return filePath;
}

export async function generateWithFfmpeg(name, args) {
  const filePath = path.join(createTemporaryDirectory(), name);
  await runTool(tools.ffmpegPath, [...args, filePath]);
  return filePath;
}

/** The video is red until `turnsBlueAtSec`, then blue. */
export function generateVideo(options = {}) {
  const { name = 'clip.mp4', size = '90x160', durationSec = 2, frameRate = 10 } = options;
  const { turnsBlueAtSec = durationSec, hasAudio = true } = options;
  const { codecOptions = ['-c:v', 'libx264', '-preset', 'ultrafast'] } = options;
  const picture = `color=red:s=${size}:r=${frameRate},drawbox=c=blue:t=fill:enable='gte(t,${turnsBlueAtSec})'`;
  return generateWithFfmpeg(name, [
    ...['-f', 'lavfi', '-i', picture],
    ...(hasAudio ? ['-f', 'lavfi', '-i', 'sine=r=8000'] : []),
    ...['-t', durationSec, ...codecOptions],
  ]);
}

/** Incompressible frames, about 2.3 MB a second, for uploads of several parts. */
export function generateLargeVideo(durationSec) {
  return generateWithFfmpeg('large.mp4', [
    ...['-f', 'lavfi', '-i', 'color=gray:s=180x320:r=15,noise=alls=100:allf=t', '-t', durationSec],
    ...['-c:v', 'libx264', '-preset', 'ultrafast', '-qp', 1],
  ]);
}

/** The audio is silent until `startsAtSec`, then a tone. */
export function generateAudio({ name = 'track.mp3', durationSec = 4, startsAtSec = 0 } = {}) {
  const signal = `aevalsrc='0.5*sin(2*PI*440*t)*gte(t,${startsAtSec})':s=8000`;
  return generateWithFfmpeg(name, ['-f', 'lavfi', '-i', signal, '-t', durationSec]);
}

/** Returns a sharp pipeline whose left half is red and whose right half is blue. */
export function createSplitImage(width, height) {
  return sharp({ create: { width: width / 2, height, channels: 3, background: 'red' } }).extend({
    right: width / 2,
    background: 'blue',
  });
}

export async function generatePhoto(width = 400, height = 300) {
  return writeTemporaryFile(
    `${randomUUID()}.jpg`,
    await createSplitImage(width, height).jpeg().toBuffer(),
  );
}

/** @param {string} source A file path or URL. */
export async function probeFile(source) {
  const json = await runTool(tools.ffprobePath, [
    '-of',
    'json',
    '-show_streams',
    '-show_format',
    source,
  ]);
  const { streams, format } = JSON.parse(json);
  const findStream = (type) => streams.find((stream) => stream.codec_type === type);
  return {
    video: findStream('video'),
    audio: findStream('audio'),
    tags: format.tags,
    durationSec: Number(format.duration),
  };
}

/** Returns the colour of every stored frame, including those that an edit list hides. */
export async function listFrameColors(source) {
  const pixels = await runTool(tools.ffmpegPath, [
    ...['-ignore_editlist', 1, '-i', source, '-vf', 'scale=1:1', '-vsync', 'passthrough'],
    ...['-pix_fmt', 'rgb24', '-f', 'rawvideo', '-'],
  ]);
  return Array.from({ length: pixels.length / 3 }, (_, index) =>
    classifyColor(pixels.subarray(index * 3)),
  );
}

/** @param {string | Buffer} image `x` and `y` are fractions of its size. */
export async function getColorAt(image, x = 0.5, y = 0.5) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const pixelIndex = Math.floor(y * info.height) * info.width + Math.floor(x * info.width);
  return classifyColor(data.subarray(pixelIndex * info.channels));
}

function classifyColor([red, green, blue]) {
  if (red - blue > MIN_CHANNEL_DIFFERENCE) return 'red';
  if (blue - red > MIN_CHANNEL_DIFFERENCE) return 'blue';
  return `rgb(${red}, ${green}, ${blue})`;
}
