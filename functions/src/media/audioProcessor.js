import path from 'node:path';
import { createInputOptions, MP4_OUTPUT_OPTIONS, runFfmpeg } from './ffmpeg.js';
import { renderPoster } from './imageProcessor.js';
import { renderGradientPreview } from './lockedPreview.js';
import { MediaError } from './MediaError.js';
import { resolveRange } from './mediaLimits.js';
import { measureDuration, probeMedia } from './probeMedia.js';
import { computeWaveform } from './waveform.js';

const OUTPUT_NAME = 'media.m4a';
const AAC_OPTIONS = ['-c:a', 'aac', '-aac_coder', 'fast'];
const BIT_RATE_PER_CHANNEL = 80_000;
const SAMPLE_RATE_HZ = 48_000;
const WAVEFORM_SAMPLE_RATE_HZ = 4000;

/** Writes AAC audio and its cover: `coverImage` if given, else the picture embedded in the file. */
export async function processAudio(tools, { source, trim, coverImage, directory }) {
  const { audio, coverIndex } = await probeMedia(tools, source);
  if (!audio) throw new MediaError('no-audio', 'the file has no audio track');
  const range = resolveRange('audio', await measureDuration(tools, source, audio.index), trim);

  const outputPath = path.join(directory, OUTPUT_NAME);
  await encodeAudio(tools, { source, audio, range, outputPath });
  const samples = await runFfmpeg(tools, [
    ...createInputOptions(outputPath),
    ...['-ac', 1, '-ar', WAVEFORM_SAMPLE_RATE_HZ, '-f', 's16le', '-'],
  ]);

  const cover =
    coverImage ?? (coverIndex !== null && (await extractCover(tools, source, coverIndex)));
  const { preview, ...poster } = cover
    ? await renderPoster(cover, directory)
    : {
        width: 1,
        height: 1,
        feedName: null,
        posterName: null,
        preview: await renderGradientPreview(),
      };
  return {
    media: [
      { type: 'audio', fullName: OUTPUT_NAME, waveform: computeWaveform(samples), ...poster },
    ],
    preview,
    durationSec: range.durationSec,
  };
}

/** Gaps and a short track are filled with silence, so the output stays in step with a video. */
export async function encodeAudio(tools, { source, audio, range, outputPath }) {
  const channelCount = Math.min(audio.channelCount, 2);
  await runFfmpeg(tools, [
    ...['-ss', range.startSec, ...createInputOptions(source), '-t', range.durationSec],
    ...['-map', `0:${audio.index}`, '-af', `aresample=${SAMPLE_RATE_HZ}:async=1:first_pts=0,apad`],
    ...[...AAC_OPTIONS, '-ac', channelCount, '-b:a', channelCount * BIT_RATE_PER_CHANNEL],
    ...[...MP4_OUTPUT_OPTIONS, outputPath],
  ]);
}

function extractCover(tools, source, coverIndex) {
  return runFfmpeg(tools, [
    ...createInputOptions(source),
    ...['-map', `0:${coverIndex}`, '-frames:v', 1, '-c:v', 'png', '-f', 'image2pipe', '-'],
  ]);
}
