import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { processAudio } from './audioProcessor.js';
import { processImages } from './imageProcessor.js';
import { assertFileSize } from './mediaLimits.js';
import { planVideo, processVideo } from './videoProcessor.js';

/**
 * @typedef {object} InputFile
 * @property {'image' | 'video' | 'audio'} mediaType
 * @property {number} sizeBytes
 * @property {string} source A path or URL, which ffmpeg streams.
 * @property {() => Promise<Buffer>} read Loads the whole file. Called for images only.
 *
 * @typedef {{ media: object[], preview: string, durationSec: ?number }} Output
 * Each `media` item names its files in `fullName`, `feedName` and `posterName`.
 */

/**
 * Enforces the limits of `kind` and writes the served files to `directory`.
 * @param {InputFile[]} request.files
 * @param {number} [request.maxInlineVideoSec] A longer video is only planned, for the caller to split.
 * @returns {Promise<{ output: Output } | { plan: object }>}
 */
export async function processMedia(
  tools,
  { kind, files, directory, maxInlineVideoSec = Infinity },
) {
  for (const file of files) assertFileSize(kind, file);
  const [file, coverFile] = files;

  if (file.mediaType === 'image') return { output: await processImages(files, directory) };
  if (file.mediaType === 'audio') {
    const coverImage = await coverFile?.read();
    return { output: await processAudio(tools, { ...file, coverImage, directory }) };
  }
  const plan = await planVideo(tools, kind, file);
  if (plan.range.durationSec > maxInlineVideoSec) return { plan };
  return { output: await processVideo(tools, { source: file.source, plan, directory }) };
}

export function listServedNames({ media }) {
  return media.flatMap((item) => [item.fullName, item.feedName, item.posterName].filter(Boolean));
}

export async function withTemporaryDirectory(run) {
  const directory = await mkdtemp(path.join(tmpdir(), 'fondly-media-'));
  try {
    return await run(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
