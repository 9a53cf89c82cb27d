import { randomUUID } from 'node:crypto';
import { callAs, clock, fixtures, getRefusalReason } from '../../../../test/support/backend.js';
import { DAY_MS } from '../../../common/time.js';

let creator;
let viewer;
let post;

const createInput = (text = 'Lovely') => ({ postId: post.id, requestId: randomUUID(), text });
const createComment = (input = createInput()) => callAs(viewer, 'createComment', input);
const listComments = (user, cursor) => callAs(user, 'listComments', { postId: post.id, cursor });
const listTexts = async (user) => (await listComments(user)).items.map(({ text }) => text);
const deleteComment = (user, commentId) =>
  callAs(user, 'deleteComment', { postId: post.id, commentId });
const getCommentCount = async () =>
  (await callAs(creator, 'getPost', { postId: post.id })).commentCount;

beforeEach(async () => {
  creator = await fixtures.createUser({ subPriceCents: 499 });
  viewer = await fixtures.createUser();
  post = await fixtures.createPublishedPost({ author: creator });
});

describe('creating', () => {
  test('a comment is listed with its author and counted', async () => {
    await createComment(createInput('  <b>Wow</b>  '));

    expect((await listComments(creator)).items).toMatchObject([
      { text: '<b>Wow</b>', author: { id: viewer.id }, isBySubscriber: false },
    ]);
    expect(await getCommentCount()).toBe(1);
  });

  test('500 characters ending in an emoji are accepted', async () => {
    const text = `${'a'.repeat(498)}😍`;

    expect(await createComment(createInput(text))).toMatchObject({ comment: { text } });
  });

  test.each([
    ['501 characters', `${'a'.repeat(499)}😍`],
    ['only spaces', ' \n '],
  ])('a comment of %s is refused', async (_description, text) => {
    expect(await getRefusalReason(createComment(createInput(text)))).toBe('invalid-input');
  });

  test('three copies of a request at once add one comment', async () => {
    const input = createInput();

    await Promise.all([input, input, input].map((copy) => createComment(copy)));

    expect(await listTexts(viewer)).toEqual(['Lovely']);
    expect(await getCommentCount()).toBe(1);
  });

  test('a repeated request does not restore a deleted comment', async () => {
    const input = createInput();
    await createComment(input);
    await deleteComment(creator, input.requestId);

    expect(await createComment(input)).toEqual({ comment: null, commentCount: 0 });
  });

  test('a post with comments off refuses a comment', async () => {
    await fixtures.updateDocument(`posts/${post.id}`, { areCommentsEnabled: false });

    expect(await getRefusalReason(createComment())).toBe('comments-disabled');
  });

  test('the 61st request in ten minutes is refused', async () => {
    for (let count = 0; count < 60; count += 1) await createComment();

    expect(await getRefusalReason(createComment())).toBe('rate-limited');
  });
});

test('25 comments with one timestamp each appear once across pages', async () => {
  const texts = Array.from({ length: 25 }, (_, index) => `Comment ${index}`);
  for (const text of texts) await createComment(createInput(text));

  const firstPage = await listComments(viewer);
  const secondPage = await listComments(viewer, firstPage.nextCursor);

  const listedTexts = [...firstPage.items, ...secondPage.items].map(({ text }) => text);
  expect(listedTexts.sort()).toEqual(texts.sort());
  expect(secondPage.nextCursor).toBeNull();
});

describe('on an exclusive post', () => {
  beforeEach(async () => {
    post = await fixtures.createPublishedPost({ author: creator, access: 'exclusive' });
  });

  test('a non-subscriber cannot read comments', async () => {
    expect(await getRefusalReason(listComments(viewer))).toBe('comments-locked');
  });

  test('a non-subscriber cannot comment', async () => {
    expect(await getRefusalReason(createComment())).toBe('comments-locked');
  });

  test('the subscriber badge lasts as long as the subscription', async () => {
    await fixtures.buySubscription(viewer, creator.id);
    await createComment();
    expect((await listComments(creator)).items).toMatchObject([{ isBySubscriber: true }]);

    clock.advance(40 * DAY_MS);

    expect((await listComments(creator)).items).toMatchObject([{ isBySubscriber: false }]);
  });
});

describe('hiding', () => {
  test("a comment with one of the creator's hidden words is shown only to its author", async () => {
    await createComment(createInput('What a SCAM'));

    await fixtures.updateDocument(`users/${creator.id}/preferences/safety`, {
      hiddenWords: 'scam',
    });

    expect(await listTexts(creator)).toEqual([]);
    expect(await listTexts(await fixtures.createUser())).toEqual([]);
    expect(await listTexts(viewer)).toEqual(['What a SCAM']);
  });

  test("a block hides two commenters from each other under a third user's post", async () => {
    const blocker = await fixtures.createUser();
    await fixtures.createComment(viewer, post.id, 'From the blocked user');
    await fixtures.createComment(blocker, post.id, 'From the blocker');

    await fixtures.blockUser(blocker, viewer.id);

    expect(await listTexts(blocker)).toEqual(['From the blocker']);
    expect(await listTexts(viewer)).toEqual(['From the blocked user']);
  });

  test("a blocked user cannot comment on the blocker's post", async () => {
    await fixtures.blockUser(creator, viewer.id);

    expect(await getRefusalReason(createComment())).toBe('post-not-found');
  });
});

describe('deleting', () => {
  let comment;

  beforeEach(async () => {
    comment = await fixtures.createComment(viewer, post.id);
  });

  test.each([
    ['its author', () => viewer],
    ["the post's author", () => creator],
  ])('%s can delete a comment', async (_description, getUser) => {
    await deleteComment(getUser(), comment.id);

    expect(await listTexts(viewer)).toEqual([]);
  });

  test('another user cannot delete a comment', async () => {
    const request = deleteComment(await fixtures.createUser(), comment.id);

    expect(await getRefusalReason(request)).toBe('comment-not-deletable');
  });

  test('two deletions at once lower the count once', async () => {
    await Promise.all([deleteComment(viewer, comment.id), deleteComment(creator, comment.id)]);

    expect(await getCommentCount()).toBe(0);
  });

  test.each([
    ['deleted', 0],
    ['removed', 1],
  ])('a post that is %s keeps %i comments', async (cause, expectedCount) => {
    const payload = { postId: post.id, authorId: creator.id, hashtags: [], cause };

    await fixtures.publishEvent('postUnpublished', payload);

    expect(await fixtures.listDocuments(`posts/${post.id}/comments`)).toHaveLength(expectedCount);
  });

  test("a deleted account's comment stays without its author", async () => {
    await fixtures.deleteAccount(viewer);

    expect(await fixtures.listDocuments(`posts/${post.id}/comments`)).toMatchObject([
      { authorId: null },
    ]);
    expect((await listComments(creator)).items).toMatchObject([{ author: null }]);
  });
});
