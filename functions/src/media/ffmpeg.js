import { execFile } from 'node:child_process';
import { MediaError } from './MediaError.js';

// Playlist formats (HLS, DASH, concat) are absent, because they make ffmpeg open other files and URLs.
const ALLOWED_FORMATS = 'mov,matroska,avi,mpegts,mp3,aac,wav,flac,ogg,aiff,caf,amr';
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;
const MAX_LOG_LENGTH = 500;
const UNREADABLE_INPUT_PATTERN =
  /Invalid data found|not on whitelist|End of file|Decoder .* not found/;
const READ_FAILURE_PATTERN = /Input\/output error|I\/O error|Connection|Server returned/;
// A longer outage fails the task, which its queue retries.
const NETWORK_OPTIONS = ['-reconnect', 1, '-reconnect_delay_max', 1];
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
  const networkOptions = /^https?:/.test(source) ? NETWORK_OPTIONS : [];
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
  const options = { encoding: 'buffer', maxBuffer: MAX_OUTPUT_BYTES };
  const allArgs = ['-v', 'error', ...args].map(String);
  // `error` is not rethrown: it quotes the command line, whose signed URLs must stay out of logs.
  const { error, stdout, stderr } = await new Promise((resolve) => {
    execFile(programPath, allArgs, options, (error, stdout, stderr) =>
      resolve({ error, stdout, stderr }),
    );
  });
  const log = String(stderr).replace(URL_QUERY_PATTERN, '').trim();

  // ffmpeg treats a failed read as the end of its input, and exits with 0.
  if (READ_FAILURE_PATTERN.test(log)) {
    throw new Error(`${programPath} failed to read its input: ${log.slice(-MAX_LOG_LENGTH)}`);
  }
  if (!error) return stdout;

  const detail = log.slice(-MAX_LOG_LENGTH);
  const message = `${programPath} failed with ${error.code ?? error.signal}: ${detail}`;
  if (UNREADABLE_INPUT_PATTERN.test(detail)) throw new MediaError('file-unreadable', message);
  throw new Error(message);
}
