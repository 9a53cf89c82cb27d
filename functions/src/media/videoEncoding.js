import { writeFile } from 'node:fs/promises';
import { encodeAudio } from './audioProcessor.js';
import { createInputOptions, MP4_OUTPUT_OPTIONS, runFfmpeg } from './ffmpeg.js';
import { getOutputFormat, MAX_VIDEO_BIT_RATE } from './videoPlan.js';

const KEYFRAME_INTERVAL_SEC = 2;
const TONE_MAP_FILTERS = [
  'zscale=transfer=linear:npl=100',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=hable:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=tv',
];
// Cameras write their own data, GPS positions included, into H.264 SEI units (type 6).
const REMOVE_SEI_OPTIONS = ['-bsf:v', 'filter_units=remove_types=6'];
const X264_OPTIONS = ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', 22];
const CONCAT_OPTIONS = [
  '-f',
  'concat',
  '-safe',
  0,
  '-protocol_whitelist',
  'file,http,https,tcp,tls',
];
const BT709_OPTIONS = ['-color_primaries', 'bt709', '-color_trc', 'bt709', '-colorspace', 'bt709'];

/** Copies the tracks into a new container. The rotation tag stays; all other metadata goes. */
export async function remuxVideo(tools, { source, plan, outputPath }) {
  const tracks = [plan.video, plan.audio].filter(Boolean);
  await runFfmpeg(tools, [
    ...createInputOptions(source),
    ...tracks.flatMap(({ index }) => ['-map', `0:${index}`]),
    ...['-c', 'copy', ...REMOVE_SEI_OPTIONS, '-t', plan.range.durationSec],
    ...[...MP4_OUTPUT_OPTIONS, outputPath],
  ]);
}

/** Encodes one entry of `plan.segments`. */
export async function encodeSegment(tools, { source, plan, segment, outputPath }) {
  if (segment.type === 'audio') {
    await encodeAudio(tools, { source, audio: plan.audio, range: segment, outputPath });
    return;
  }
  const { width, height, frameRate } = getOutputFormat(plan.video);
  const filters = [
    `fps=${frameRate}:start_time=0`,
    `scale=${width}:${height}`,
    'setsar=1',
    ...(plan.video.isHdr ? TONE_MAP_FILTERS : []),
    'format=yuv420p',
    // Frame side data can hold a camera's own messages.
    'sidedata=delete',
  ];
  await runFfmpeg(tools, [
    ...['-ss', segment.startSec, ...createInputOptions(source), '-t', segment.durationSec],
    ...['-map', `0:${plan.video.index}`, '-vf', filters.join(',')],
    ...[...X264_OPTIONS, '-g', frameRate * KEYFRAME_INTERVAL_SEC],
    ...['-maxrate', MAX_VIDEO_BIT_RATE, '-bufsize', MAX_VIDEO_BIT_RATE],
    ...(plan.video.isHdr ? BT709_OPTIONS : []),
    ...[...MP4_OUTPUT_OPTIONS, outputPath],
  ]);
}

/** Joins encoded segments without decoding them. Each has a `source`: a file path or a URL. */
export async function joinSegments(tools, { segments, listPath, outputPath }) {
  const entries = segments
    .filter(({ type }) => type === 'video')
    .map(({ source, durationSec }) => `file '${source}'\nduration ${durationSec}\n`);
  await writeFile(listPath, entries.join(''));

  const audioSegment = segments.find(({ type }) => type === 'audio');
  await runFfmpeg(tools, [
    ...[...CONCAT_OPTIONS, '-i', listPath],
    ...(audioSegment ? [...createInputOptions(audioSegment.source), '-map', '1:a'] : []),
    ...['-map', '0:v', '-c', 'copy', ...MP4_OUTPUT_OPTIONS, outputPath],
  ]);
}

/** Returns the frame that is on screen at `timeSec` as a PNG. */
export function extractFrame(tools, source, timeSec) {
  return runFfmpeg(tools, [
    ...['-noaccurate_seek', '-ss', timeSec, ...createInputOptions(source)],
    ...['-vf', 'fps=30:start_time=0', '-frames:v', 1, '-c:v', 'png', '-f', 'image2pipe', '-'],
  ]);
}
