import { backend, fixtures } from '../../../../test/support/backend.js';
import { deletePostMedia } from '../deletePostMedia.js';

test.each(['image', 'short_video', 'long_video', 'story', 'audio'])(
  'the served files of a %s post are removed',
  async (kind) => {
    const post = await fixtures.createPublishedPost({ kind });
    const storedKeys = await fixtures.listMediaKeys(post.id);

    await deletePostMedia(backend.context, post);

    expect(storedKeys.sort()).toEqual(post.mediaKeys);
    expect(await fixtures.listMediaKeys(post.id)).toEqual([]);
  },
);

test('unfinished uploads are removed', async () => {
  await backend.context.objectStorage.createMultipartUpload('uploads/post-1/attempt/original-0');

  await deletePostMedia(backend.context, { id: 'post-1' });

  expect(await fixtures.listMediaKeys('post-1')).toEqual([]);
});

test('the files of a post whose id has the same prefix are kept', async () => {
  const post = await fixtures.createPublishedPost();

  await deletePostMedia(backend.context, { id: post.id.slice(0, -1) });

  expect(await fixtures.listMediaKeys(post.id)).toEqual(post.mediaKeys);
});
