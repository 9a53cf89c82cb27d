import path from 'node:path';
import { listServedNames } from '../media/processMedia.js';
import { getServedKey } from './mediaKeys.js';
import { releasePost } from './releasePost.js';
import { addAttemptEndedEvent, updateAttempt } from './uploadAttempt.js';

const CONTENT_TYPES = { '.jpg': 'image/jpeg', '.mp4': 'video/mp4', '.m4a': 'audio/mp4' };

/** Stores the processor's files from `directory` and releases the post. */
export async function storeOutput(context, attempt, { output, directory }) {
  const names = listServedNames(output);
  const toKey = (name) => (name ? getServedKey(attempt, name) : null);
  await Promise.all(
    names.map((name) =>
      context.objectStorage.putFile(
        toKey(name),
        path.join(directory, name),
        CONTENT_TYPES[path.extname(name)],
      ),
    ),
  );

  const [{ width, height }] = output.media;
  await updateAttempt(context, attempt, 'processing', async (transaction, _postRef, post) => {
    await releasePost(context, transaction, post, {
      media: output.media.map(({ fullName, feedName, posterName, ...item }) => ({
        ...item,
        fullKey: toKey(fullName),
        feedKey: toKey(feedName),
        posterKey: toKey(posterName),
      })),
      mediaKeys: names.map(toKey),
      aspectRatio: width / height,
      preview: output.preview,
      durationSec: output.durationSec && Math.max(1, Math.round(output.durationSec)),
      upload: null,
      stallsAt: null,
    });
    addAttemptEndedEvent(context, transaction, attempt);
  });
}
