export const postMessages = {
  'playback-failed': 'This couldn’t be played. Check your connection and try again.',
  'share-failed': 'We couldn’t share that. Check your connection and try again.',
};
