import { callAs, fixtures } from '../../../../test/support/backend.js';
import { getIds } from '../../../../test/support/feeds.js';

let viewer;

beforeEach(async () => {
  viewer = await fixtures.createUser({ handle: 'viewer' });
});

const searchContent = (text) => callAs(viewer, 'searchContent', { text });
const searchHandles = async (text) =>
  (await searchContent(text)).creators.map(({ handle }) => handle);

describe('creators', () => {
  let creator;

  beforeEach(async () => {
    creator = await fixtures.createUser({ handle: 'astro_ines', displayName: 'Inês Carvalho' });
  });

  test.each(['@ASTRO', 'carv', 'ines car', 'carvalho inês'])('are found by %s', async (text) => {
    expect(await searchHandles(text)).toEqual(['astro_ines']);
  });

  test('are not found by punctuation alone', async () => {
    expect(await searchContent('/?')).toMatchObject({ creators: [], topics: [], items: [] });
  });

  test('an exact handle comes before a more followed match', async () => {
    await fixtures.createUser({ handle: 'astro' });
    await fixtures.followUser(viewer, creator.id);

    expect(await searchHandles('astro')).toEqual(['astro', 'astro_ines']);
  });

  test('are found by a new name and not by the previous one', async () => {
    await fixtures.editProfile(creator, { displayName: '田中由紀' });

    expect(await searchHandles('由紀')).toEqual(['astro_ines']);
    expect(await searchHandles('carvalho')).toEqual([]);
  });

  test('are hidden by a block', async () => {
    await fixtures.blockUser(creator, viewer.id);

    expect(await searchHandles('astro_ines')).toEqual([]);
  });

  test('leave no search terms after deletion', async () => {
    await fixtures.deleteAccount(creator);

    expect((await fixtures.getDocument(`users/${creator.id}`)).searchPrefixes).toEqual([]);
  });
});

describe('hashtags', () => {
  test.each(['ज़िंदगी', '東京', '__init__'])('#%s is a whole, searchable tag', async (tag) => {
    const post = await fixtures.createPublishedPost({ caption: `Today #${tag}` });

    const { topics, items } = await searchContent(`#${tag}`);

    expect(topics).toEqual([{ tag: tag.normalize('NFKC'), postCount: 1 }]);
    expect(getIds(items)).toEqual([post.id]);
  });

  test('#Café and #CAFÉ are one topic, found without the accent', async () => {
    await fixtures.createPublishedPost({ caption: '#Café' });
    await fixtures.createPublishedPost({ caption: '#CAFÉ' });

    expect((await searchContent('cafe')).topics).toEqual([{ tag: 'café', postCount: 2 }]);
  });

  test('an exact tag comes before a more used one', async () => {
    await fixtures.createPublishedPost({ caption: '#art #artist' });
    await fixtures.createPublishedPost({ caption: '#artist' });

    expect((await searchContent('art')).topics).toMatchObject([{ tag: 'art' }, { tag: 'artist' }]);
  });

  test('a hashtag page accepts the tag as typed and omits stories', async () => {
    const post = await fixtures.createPublishedPost({ caption: '#café' });
    await fixtures.createPublishedPost({ caption: '#café', kind: 'story' });

    const page = await callAs(viewer, 'listHashtagPosts', { tag: '#CAFÉ' });

    expect(page).toMatchObject({ items: [{ id: post.id }], postCount: 1 });
  });
});
