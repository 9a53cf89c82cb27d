// Usage: npm run media:process -- <kind> <inputFile> <outputDirectory>
// Runs the production processor on a local file and writes the files that would be served.
import { copyFile, mkdir, open, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { POST_KINDS } from '../common/postKinds.js';
import { hasImageSignature } from '../src/media/decodeImage.js';
import {
  listServedNames,
  processMedia,
  withTemporaryDirectory,
} from '../src/media/processMedia.js';

const tools = {
  ffmpegPath: process.env.FFMPEG_PATH ?? 'ffmpeg',
  ffprobePath: process.env.FFPROBE_PATH ?? 'ffprobe',
};

async function getMediaType(kind, inputPath) {
  if (kind !== 'story') return POST_KINDS[kind].mediaTypes[0];
  const file = await open(inputPath);
  const { buffer: header } = await file.read();
  await file.close();
  return hasImageSignature(header) ? 'image' : 'video';
}

async function processFile(kind, inputPath, outputDirectory) {
  const file = {
    mediaType: await getMediaType(kind, inputPath),
    sizeBytes: (await stat(inputPath)).size,
    source: inputPath,
    read: () => readFile(inputPath),
  };
  await withTemporaryDirectory(async (directory) => {
    const { output } = await processMedia(tools, { kind, files: [file], directory });
    await mkdir(outputDirectory, { recursive: true });
    for (const name of listServedNames(output)) {
      await copyFile(path.join(directory, name), path.join(outputDirectory, name));
    }
    process.stdout.write(`${JSON.stringify(output)}\n`);
  });
}

try {
  const [kind, ...paths] = process.argv.slice(2);
  if (!Object.hasOwn(POST_KINDS, kind) || paths.length !== 2) {
    const kinds = Object.keys(POST_KINDS).join('|');
    throw new Error(`usage: npm run media:process -- <${kinds}> <inputFile> <outputDirectory>`);
  }
  // npm runs scripts in the package root, and keeps the caller's directory in INIT_CWD.
  const baseDirectory = process.env.INIT_CWD ?? process.cwd();
  await processFile(kind, ...paths.map((argument) => path.resolve(baseDirectory, argument)));
} catch (error) {
  console.error([error.reason, error.message].filter(Boolean).join(': '));
  process.exitCode = 1;
}
