import { backend, callAs, clock, fixtures } from '../../../../test/support/backend.js';
import { countReads } from '../../../../test/support/feeds.js';
import { DAY_MS, HOUR_MS } from '../../../common/time.js';
import { FAN_OUT_PAGE_SIZE } from '../storyBarEntries.js';

let viewer;
let author;

beforeEach(async () => {
  [viewer, author] = await Promise.all([
    fixtures.createUser(),
    fixtures.createUser({ subPriceCents: 499 }),
  ]);
});

const publishStory = (options) =>
  fixtures.createPublishedPost({ kind: 'story', author, ...options });
const followAuthor = () => fixtures.call(viewer, 'followUser', { userId: author.id });

async function listBarAuthorIds() {
  return (await callAs(viewer, 'getStoryBar')).map((item) => item.author.id);
}

async function listStories() {
  return (await callAs(viewer, 'listStories', { userId: author.id })).items;
}

describe('story bar', () => {
  test("starts with the viewer's own story, then followed creators", async () => {
    await followAuthor();
    await publishStory({ author: viewer });
    clock.advance(HOUR_MS);
    await publishStory();
    await fixtures.createPublishedPost({ kind: 'story' });

    expect(await listBarAuthorIds()).toEqual([viewer.id, author.id]);
  });

  test('gains an existing story on follow', async () => {
    await publishStory();

    await followAuthor();

    expect(await listBarAuthorIds()).toEqual([author.id]);
  });

  test('loses a story on unfollow', async () => {
    await followAuthor();
    await publishStory();

    await fixtures.call(viewer, 'unfollowUser', { userId: author.id });

    expect(await listBarAuthorIds()).toEqual([]);
  });

  test('hides a blocked creator', async () => {
    await followAuthor();
    await publishStory();

    await fixtures.blockUser(author, viewer.id);

    expect(await listBarAuthorIds()).toEqual([]);
  });

  test('falls back to the previous story when the newest is deleted', async () => {
    await followAuthor();
    const olderStory = await publishStory();
    clock.advance(HOUR_MS);
    const newerStory = await publishStory();

    await fixtures.call(author, 'deletePost', { postId: newerStory.id });

    expect(await callAs(viewer, 'getStoryBar')).toMatchObject([
      { publishedAt: olderStory.publishedAt },
    ]);
  });

  test("shows an author's changed name", async () => {
    await followAuthor();
    await publishStory();

    await fixtures.editProfile(author, { displayName: 'Maya Lin' });

    expect(await callAs(viewer, 'getStoryBar')).toMatchObject([
      { author: { displayName: 'Maya Lin' } },
    ]);
  });

  test('costs one read for each further creator', async () => {
    const countBarReads = () => countReads(() => callAs(viewer, 'getStoryBar'));
    await followAuthor();
    await publishStory();
    const previousReadCount = await countBarReads();

    const { authorId } = await fixtures.createPublishedPost({ kind: 'story' });
    await fixtures.followUser(viewer, authorId);

    expect(await countBarReads()).toBe(previousReadCount + 1);
  });

  test('reaches more than one page of followers', async () => {
    const batch = backend.db.batch();
    for (let index = 0; index <= FAN_OUT_PAGE_SIZE; index += 1) {
      const follow = { followerId: `f${index}`, followeeId: author.id, createdAt: new Date(0) };
      batch.create(backend.db.doc(`follows/f${index}_${author.id}`), follow);
    }
    await batch.commit();

    await publishStory();

    expect(await fixtures.listDocuments('storyBarEntries')).toHaveLength(FAN_OUT_PAGE_SIZE + 1);
  });

  test.each(['viewer', 'author'])('keeps no entry of a deleted %s', async (role) => {
    await followAuthor();
    await publishStory();

    await fixtures.publishEvent('accountDeleted', { userId: { viewer, author }[role].id });

    expect(await fixtures.listDocuments('storyBarEntries')).toEqual([]);
  });
});

describe("a user's stories", () => {
  test('are listed oldest first', async () => {
    const olderStory = await publishStory();
    clock.advance(HOUR_MS);
    const newerStory = await publishStory();

    expect((await listStories()).map(({ id }) => id)).toEqual([olderStory.id, newerStory.id]);
  });

  test('hold no link when exclusive and the viewer does not subscribe', async () => {
    await publishStory({ access: 'exclusive' });

    expect(await listStories()).toMatchObject([{ isLocked: true, media: [] }]);
  });
});

describe('expiry', () => {
  test('a story is in the bar until its last millisecond', async () => {
    await followAuthor();
    await publishStory();

    clock.advance(DAY_MS - 1);

    expect(await listBarAuthorIds()).toEqual([author.id]);
  });

  test('after 24 hours a story is neither listed nor signed, before any job has run', async () => {
    await followAuthor();
    const story = await publishStory();

    clock.advance(DAY_MS);

    expect(await listBarAuthorIds()).toEqual([]);
    expect(await listStories()).toEqual([]);
    expect(await callAs(viewer, 'signMediaKeys', { keys: story.mediaKeys })).toEqual({ links: [] });
  });

  test('the cleanup job deletes only expired stories', async () => {
    await publishStory();
    const post = await fixtures.createPublishedPost({ author });
    clock.advance(DAY_MS);
    const activeStory = await publishStory();

    await fixtures.runSchedule('deleteExpiredStories');

    const remainingIds = (await fixtures.listDocuments('posts')).map(({ id }) => id);
    expect(remainingIds.sort()).toEqual([post.id, activeStory.id].sort());
  });
});
