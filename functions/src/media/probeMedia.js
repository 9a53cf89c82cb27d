import { createInputOptions, runFfmpeg, runFfprobe } from './ffmpeg.js';

const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
const DEFAULT_FRAME_RATE = 30;

/**
 * Describes the first video and audio track of a file. Each is null when the file has none.
 * @param {{ ffmpegPath: string, ffprobePath: string }} tools
 * @param {string} source A file path or a URL.
 */
export async function probeMedia(tools, source) {
  const args = ['-show_streams', '-show_format', ...createInputOptions(source)];
  const { streams, format } = await runFfprobe(tools, args);
  const pictureStreams = streams.filter((stream) => stream.codec_type === 'video');
  const videoStream = pictureStreams.find(({ disposition }) => !disposition.attached_pic);
  // An iPhone's spatial audio track has no codec that ffmpeg knows, and comes with an AAC track.
  const audioStream = streams.find((stream) => stream.codec_type === 'audio' && stream.codec_name);
  return {
    video: videoStream ? describeVideo(videoStream, format) : null,
    audio: audioStream ? describeAudio(audioStream) : null,
    coverIndex: pictureStreams.find(({ disposition }) => disposition.attached_pic)?.index ?? null,
  };
}

/** Reads every packet of a track. For files whose header has no duration, or only an estimate. */
export async function measureDuration(tools, source, trackIndex) {
  const args = [...createInputOptions(source), '-map', `0:${trackIndex}`, '-c', 'copy'];
  const progress = await runFfmpeg(tools, [...args, '-progress', 'pipe:1', '-f', 'null', '-']);
  const lastReport = [...String(progress).matchAll(/out_time_us=(\d+)/g)].at(-1);
  return Number(lastReport?.[1] ?? 0) / 1e6;
}

/** A gallery app trims with an edit list, which hides frames but leaves them in the file. */
export async function hasHiddenFrames(tools, source, video) {
  const hiddenFrameCount = video.storedFrameCount - video.durationSec * video.frameRate;
  if (hiddenFrameCount > 0.5) return true;

  // An edit can also skip the first frames without shortening the declared duration.
  const { packets = [] } = await runFfprobe(tools, [
    ...['-select_streams', video.index, '-read_intervals', '%+#1', '-show_entries', 'packet=flags'],
    ...createInputOptions(source),
  ]);
  return packets.some(({ flags }) => flags.includes('D'));
}

function describeVideo(stream, format) {
  const rotation = stream.side_data_list?.find((sideData) => 'rotation' in sideData)?.rotation ?? 0;
  const pixelAspectRatio = parseRatio(stream.sample_aspect_ratio) || 1;
  const storedSize = [Math.round(stream.width * pixelAspectRatio), stream.height];
  const [width, height] = Math.abs(rotation) % 180 === 90 ? storedSize.reverse() : storedSize;
  return {
    index: stream.index,
    codec: stream.codec_name,
    pixelFormat: stream.pix_fmt,
    width,
    height,
    hasSquarePixels: pixelAspectRatio === 1,
    isHdr: HDR_TRANSFERS.includes(stream.color_transfer),
    frameRate: parseRatio(stream.avg_frame_rate) || DEFAULT_FRAME_RATE,
    storedFrameCount: Number(stream.nb_frames ?? 0),
    bitRate: Number(stream.bit_rate ?? format.bit_rate ?? Infinity),
    durationSec: stream.duration ? Number(stream.duration) : null,
  };
}

function describeAudio(stream) {
  return { index: stream.index, codec: stream.codec_name, channelCount: stream.channels };
}

/** Returns 0 or NaN for the values by which ffprobe reports an unknown ratio. */
function parseRatio(text = '') {
  const [numerator, denominator] = text.split(/[:/]/).map(Number);
  return denominator ? numerator / denominator : 0;
}
