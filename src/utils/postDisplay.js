import { truncateText } from '../../functions/common/text';
import { clamp } from './clamp';
import { formatDuration } from './format';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;
const MAX_FULL_BLEED_ASPECT_RATIO = 0.6;
const MAX_TITLE_LENGTH = 80;
const PLAYBACK_RATES = [1, 1.25, 1.5, 2, 0.75];

const KIND_LABELS = {
  image: 'Photo',
  short_video: 'Short video',
  long_video: 'Video',
  audio: 'Audio',
  story: 'Story',
};

export const MEDIA_TYPE_NOUNS = { image: 'photo', video: 'video', audio: 'audio' };

export function getFrameAspectRatio({ aspectRatio }) {
  return clamp(aspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
}

/** Returns text such as `3 photos` or `Video · 12:05`. */
export function describeContent({ kind, mediaCount, durationSec }) {
  if (kind === 'image' && mediaCount > 1) return `${mediaCount} photos`;
  return durationSec ? `${KIND_LABELS[kind]} · ${formatDuration(durationSec)}` : KIND_LABELS[kind];
}

/** Returns what a screen reader says for one media item: its alt text, or what it is. */
export function describeMediaItem(post, index = 0) {
  const position = post.media.length > 1 ? ` ${index + 1} of ${post.media.length}` : '';
  const summary = `${KIND_LABELS[post.kind]}${position} by ${post.author.displayName}`;
  const altText = post.media[index]?.altText;
  return altText ? `${altText} (${summary})` : summary;
}

export function getPostTitle({ caption, kind }) {
  return truncateText(caption.split('\n')[0], MAX_TITLE_LENGTH) || KIND_LABELS[kind];
}

export function getNextPlaybackRate(rate) {
  return PLAYBACK_RATES[(PLAYBACK_RATES.indexOf(rate) + 1) % PLAYBACK_RATES.length];
}

export function clampPosition(positionSec, durationSec) {
  return clamp(positionSec, 0, durationSec);
}

/** Media close to the screen's shape fills it. Wider media is shown whole. */
export function getFullScreenFit({ aspectRatio }) {
  return aspectRatio <= MAX_FULL_BLEED_ASPECT_RATIO ? 'cover' : 'contain';
}
