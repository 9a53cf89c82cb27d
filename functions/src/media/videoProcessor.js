import path from 'node:path';
import { hasAllowedOrientation } from '../../common/postKinds.js';
import { renderPoster } from './imageProcessor.js';
import { MediaError } from './MediaError.js';
import { resolveRange } from './mediaLimits.js';
import { hasHiddenFrames, measureDuration, probeMedia } from './probeMedia.js';
import { encodeSegment, extractFrame, joinSegments, remuxVideo } from './videoEncoding.js';
import { listSegments, qualifiesForRemux } from './videoPlan.js';

const OUTPUT_NAME = 'media.mp4';
const MAX_MISSING_DURATION_SEC = 1.5;
const END_MARGIN_SEC = 0.2;

/** Probes a video and enforces the limits of `kind`. The plan is JSON; no `segments` means a remux. */
export async function planVideo(tools, kind, { source, trim, coverTimeSec }) {
  const { video, audio } = await probeMedia(tools, source);
  if (!video) throw new MediaError('no-video', 'the file has no video track');
  if (!(video.width > 0 && video.height > 0)) {
    throw new MediaError('file-unreadable', 'the video track has no frame size');
  }
  if (!hasAllowedOrientation(kind, video)) {
    const message = `${kind} must be taller than wide, received ${video.width}x${video.height}`;
    throw new MediaError('not-vertical', message);
  }

  const sourceDurationSec =
    video.durationSec ?? (await measureDuration(tools, source, video.index));
  const range = resolveRange(kind, sourceDurationSec, trim);
  // A stream copy cuts at keyframes, so it would keep frames from outside a trim.
  const canRemux =
    !trim && qualifiesForRemux({ video, audio }) && !(await hasHiddenFrames(tools, source, video));
  return {
    video,
    audio,
    range,
    segments: canRemux ? [] : listSegments(range, Boolean(audio)),
    posterTimeSec: Math.max(0, (coverTimeSec ?? 0) - range.startSec),
  };
}

/** Runs a whole plan in this process. */
export async function processVideo(tools, { source, plan, directory }) {
  const segmentSources = plan.segments.map(({ name }) => path.join(directory, name));
  for (const [index, segment] of plan.segments.entries()) {
    await encodeSegment(tools, { source, plan, segment, outputPath: segmentSources[index] });
  }
  return assembleVideo(tools, { source, plan, segmentSources, directory });
}

/** Writes the served MP4 and its poster, from `source` or from the plan's encoded segments. */
export async function assembleVideo(tools, { source, plan, segmentSources, directory }) {
  const outputPath = path.join(directory, OUTPUT_NAME);
  if (plan.segments.length === 0) {
    await remuxVideo(tools, { source, plan, outputPath });
  } else {
    const segments = plan.segments.map((segment, index) => ({
      ...segment,
      source: segmentSources[index],
    }));
    await joinSegments(tools, {
      segments,
      listPath: path.join(directory, 'segments.txt'),
      outputPath,
    });
  }

  // ffmpeg exits with 0 when its input ends early.
  const durationSec = (await probeMedia(tools, outputPath)).video?.durationSec ?? 0;
  if (durationSec === 0 || durationSec < plan.range.durationSec - MAX_MISSING_DURATION_SEC) {
    const message = `the video ends after ${durationSec} s of the expected ${plan.range.durationSec} s`;
    throw new MediaError('file-unreadable', message);
  }

  // The poster is read from the served file, so it cannot show a frame that was trimmed away.
  const posterTimeSec = Math.min(plan.posterTimeSec, Math.max(0, durationSec - END_MARGIN_SEC));
  const frame = await extractFrame(tools, outputPath, posterTimeSec);
  const { preview, ...poster } = await renderPoster(frame, directory);
  return { media: [{ type: 'video', fullName: OUTPUT_NAME, ...poster }], preview, durationSec };
}
