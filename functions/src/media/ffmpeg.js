import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { MediaError } from './MediaError.js';

// Playlist formats (HLS, DASH, concat) are absent, because they make ffmpeg open other files and URLs.
const ALLOWED_FORMATS = 'mov,matroska,avi,mpegts,mp3,aac,wav,flac,ogg,aiff,caf,amr';
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;
const UNREADABLE_INPUT_PATTERN =
  /Invalid data found|not on whitelist|End of file|Decoder .* not found/;
const URL_QUERY_PATTERN = /\?\S*X-Amz-\S+/g;

/** Options that every served file is written with: no metadata, and the index before the samples. */
export const MP4_OUTPUT_OPTIONS = [
  '-map_metadata',
  -1,
  '-map_chapters',
  -1,
  '-movflags',
  '+faststart',
];

/** Returns the options that open an untrusted file, from a path or an HTTP(S) URL. */
export function createInputOptions(source) {
  const networkOptions = /^https?:/.test(source) ? ['-reconnect', 1] : [];
  return ['-format_whitelist', ALLOWED_FORMATS, ...networkOptions, '-i', source];
}

/** Resolves with ffmpeg's standard output as a Buffer. */
export function runFfmpeg({ ffmpegPath }, args) {
  return runProgram(ffmpegPath, ['-nostdin', '-y', ...args]);
}

export async function runFfprobe({ ffprobePath }, args) {
  return JSON.parse(await runProgram(ffprobePath, ['-of', 'json', ...args]));
}

async function runProgram(programPath, args) {
  try {
    const options = { encoding: 'buffer', maxBuffer: MAX_OUTPUT_BYTES };
    const allArgs = ['-v', 'error', ...args].map(String);
    return (await promisify(execFile)(programPath, allArgs, options)).stdout;
  } catch (error) {
    // The original error quotes the command line, whose signed URLs must stay out of logs.
    const detail = String(error.stderr).replace(URL_QUERY_PATTERN, '').trim().slice(-500);
    const message = `${programPath} failed with ${error.code ?? error.signal}: ${detail}`;
    if (UNREADABLE_INPUT_PATTERN.test(detail)) throw new MediaError('file-unreadable', message);
    throw new Error(message);
  }
}
