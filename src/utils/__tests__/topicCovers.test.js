import { addTopicCovers } from '../topicCovers';

const createPost = (key, hashtags, access = 'free') => ({
  access,
  hashtags,
  media: [{ feed: key && { key } }],
});
const getCoverKeys = (posts) =>
  addTopicCovers([{ tag: 'art' }, { tag: 'food' }], posts).map(({ cover }) => cover?.key);

test('two topics do not share a cover', () => {
  const posts = [createPost('first', ['art', 'food']), createPost('second', ['food'])];

  expect(getCoverKeys(posts)).toEqual(['first', 'second']);
});

test('an exclusive post or one without an image is not a cover', () => {
  const posts = [createPost('paid', ['art'], 'exclusive'), createPost(null, ['food'])];

  expect(getCoverKeys(posts)).toEqual([undefined, undefined]);
});
