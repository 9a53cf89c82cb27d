const MAX_LONG_EDGE_PX = 1920;
const MAX_SHORT_EDGE_PX = 1080;
const MAX_FRAME_RATE = 60;
export const MAX_VIDEO_BIT_RATE = 6_000_000;

// An encoder whose target is the limit exceeds it slightly.
const MAX_REMUX_BIT_RATE = MAX_VIDEO_BIT_RATE * 1.08;
const PLAYABLE_PIXEL_FORMATS = ['yuv420p', 'yuvj420p'];

/** The longest duration that one task encodes. */
export const SEGMENT_DURATION_SEC = 180;
const MIN_SEGMENT_DURATION_SEC = 1;

/** Returns whether the tracks can be served as they are. */
export function qualifiesForRemux({ video, audio }) {
  return (
    video.codec === 'h264' &&
    PLAYABLE_PIXEL_FORMATS.includes(video.pixelFormat) &&
    !video.isHdr &&
    video.hasSquarePixels &&
    getScaleFactor(video) === 1 &&
    Math.round(video.frameRate) <= MAX_FRAME_RATE &&
    video.bitRate <= MAX_REMUX_BIT_RATE &&
    (!audio || (audio.codec === 'aac' && audio.channelCount <= 2))
  );
}

/** H.264 with 4:2:0 chroma needs even dimensions. A whole frame rate gives each segment whole frames. */
export function getOutputFormat(video) {
  const scaleFactor = getScaleFactor(video);
  const scaleEdge = (edgePx) => Math.max(2, 2 * Math.floor(Math.round(edgePx * scaleFactor) / 2));
  return {
    width: scaleEdge(video.width),
    height: scaleEdge(video.height),
    frameRate: Math.min(Math.max(Math.round(video.frameRate), 1), MAX_FRAME_RATE),
  };
}

/** Returns the files of a transcode: consecutive video segments, and the audio track in one piece. */
export function listSegments({ startSec, durationSec }, hasAudio) {
  const count = Math.max(
    1,
    Math.ceil((durationSec - MIN_SEGMENT_DURATION_SEC) / SEGMENT_DURATION_SEC),
  );
  const videoSegments = Array.from({ length: count }, (_, index) => {
    const offsetSec = index * SEGMENT_DURATION_SEC;
    return {
      type: 'video',
      name: `segment-${index}.mp4`,
      startSec: startSec + offsetSec,
      durationSec: index === count - 1 ? durationSec - offsetSec : SEGMENT_DURATION_SEC,
    };
  });
  const audioSegment = { type: 'audio', name: 'segment-audio.m4a', startSec, durationSec };
  return hasAudio ? [audioSegment, ...videoSegments] : videoSegments;
}

function getScaleFactor({ width, height }) {
  return Math.min(
    1,
    MAX_LONG_EDGE_PX / Math.max(width, height),
    MAX_SHORT_EDGE_PX / Math.min(width, height),
  );
}
