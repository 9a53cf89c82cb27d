import { fixtures, navigate, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import { postComment } from '../support/conversation.js';
import {
  takeScreenshots,
  takeScreenshotsWithText,
  takeStateScreenshots,
} from '../support/screenshot.js';
import { LONG_NAME } from './sampleData.js';

const getScreen = (post) => ({ route: 'Comments', params: { postId: post.id } });

let createdPost;

async function createPost(options) {
  createdPost = await fixtures.createPublishedPost(options);
  return createdPost;
}

// Keeps the post out of the pictures of feeds.
test.afterEach(() =>
  fixtures.call({ id: createdPost.authorId }, 'deletePost', { postId: createdPost.id }),
);

async function createCommentedPost() {
  const [author, subscriber, viewer] = await Promise.all([
    fixtures.createUser({ displayName: 'Lena Brandt', avatarPhoto: 'rocket', subPriceCents: 499 }),
    fixtures.createUser({ displayName: LONG_NAME }),
    fixtures.createUser({ displayName: 'Tomás Silva', avatarPhoto: 'two-dogs' }),
  ]);
  const post = await createPost({ author });
  await fixtures.buySubscription(subscriber, author.id);
  await fixtures.createComment(viewer, post.id, 'How early did you have to leave for this? 😍');
  await fixtures.createComment(author, post.id, '3:40, with a headlamp and bad coffee. #hiking');
  await fixtures.createComment(subscriber, post.id, 'يا له من منظر رائع! أين التُقطت هذه الصورة؟');
  return { post, viewer };
}

test('comments', async ({ openApp }) => {
  const { post, viewer } = await createCommentedPost();
  const page = await openApp(viewer);
  await takeStateScreenshots(page, 'comments/list', {
    ...getScreen(post),
    callable: 'listComments',
  });
  await takeScreenshotsWithText(page, LONG_NAME, 'comments/list');

  await navigate(page, 'PostDetail', { postId: post.id });
  await getButton(page, 'Add a comment').scrollIntoViewIfNeeded();
  await takeScreenshots(page, 'comments/preview');
});

test('comments that are pending, too long or refused', async ({ openApp }) => {
  const { post, viewer } = await createCommentedPost();
  const page = await openApp(viewer, getScreen(post));
  await page.getByText(LONG_NAME).waitFor();
  await page.context().setOffline(true);
  await postComment(page, 'Saving this for the weekend.');
  await page.getByRole('textbox').fill('Far too long. '.repeat(37));
  await takeScreenshots(page, 'comments/pending');

  await page.getByRole('textbox').clear();
  await fixtures.updateDocument(`posts/${post.id}`, { areCommentsEnabled: false });
  await page.context().setOffline(false);
  await takeScreenshotsWithText(page, 'Not posted.', 'comments/refused');
});

for (const [name, postOptions, expectedText] of [
  ['empty', {}, 'Start the conversation.'],
  ['locked', { access: 'exclusive' }, 'Subscribe to read'],
  ['disabled', { areCommentsEnabled: false }, 'Comments are turned off'],
]) {
  test(`comments that are ${name}`, async ({ openApp }) => {
    const post = await createPost(postOptions);
    const page = await openApp(await fixtures.createUser(), getScreen(post));
    await takeScreenshotsWithText(page, expectedText, `comments/${name}`);
  });
}
