import { MAX_HASHTAG_COUNT } from '../../../functions/common/limits';
import { MAX_SCHEDULE_DAYS, POST_KINDS } from '../../../functions/common/postKinds';

export const publishingMessages = {
  'capture-camera-denied':
    'Allow the camera in Settings to shoot here. You can still choose from your library.',
  'capture-failed': 'We couldn’t add that. Check that your phone has free space, and try again.',
  'capture-microphone-denied':
    'Allow the microphone in Settings to record sound. You can still choose a file you already have.',
  'file-empty': 'That file is empty. Choose a different one.',
  'file-missing': 'The file is no longer on this phone. Choose it again.',
  'file-too-large':
    'That file is too large. Photos can be up to 100 MB, audio 4 GB, videos 16 GB and long videos 64 GB.',
  'file-unreadable': 'We couldn’t read that file. It may be damaged. Choose a different one.',
  'no-audio': 'That file has no sound. Choose a different one.',
  'no-video': 'That file has no picture. Choose a video, or post it as audio.',
  'not-vertical': 'Short videos are vertical. Choose another, or post this one as a long video.',
  'post-already-published': 'That post is already live. Open it to delete it.',
  'post-not-scheduled': 'That post is already live. Open it to edit it.',
  'price-required': 'Set a subscription price before you share something exclusive.',
  'processing-failed': 'Something went wrong on our side. Try again.',
  'schedule-too-far': `You can schedule up to ${MAX_SCHEDULE_DAYS} days ahead.`,
  'too-long': 'That’s too long for this kind of post. Edit it to trim it.',
  'too-many-drafts': 'You have too many drafts. Post or delete one first.',
  'too-many-hashtags': `Use at most ${MAX_HASHTAG_COUNT} hashtags.`,
  'too-many-photos': `A post holds up to ${POST_KINDS.image.maxFileCount} photos, so we left the rest out.`,
  'too-short': 'That’s too short to post. Choose a longer part.',
  'upload-deleted': 'This post was deleted or has expired. Retry posts it again.',
  'upload-stalled': 'The upload was paused for too long. Try again.',
};
