import { expect, fixtures, getCallableUrl, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import { expectCredits } from '../support/conversation.js';
import { createFollowedPost } from '../support/discovery.js';

const getStoredLoveCount = async (post) =>
  (await fixtures.getDocument(`posts/${post.id}`)).loveCount;
const getEarnedCents = async (author) => (await fixtures.call(author, 'getDashboard')).balanceCents;

test(
  'a love spends one credit, raises the count and pays the creator one cent',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const { author, viewer, post } = await createFollowedPost({ credits: 5 });
    const page = await openApp(viewer);
    await expectCredits(page, 5);

    await getButton(page, 'Love, 0 loves').click();

    await expect(getButton(page, 'Loved, 1 love')).toBeVisible();
    await expectCredits(page, 4);
    await expect.poll(() => getStoredLoveCount(post)).toBe(1);
    expect(await fixtures.getCredits(viewer.id)).toBe(4);
    expect(await getEarnedCents(author)).toBe(1);
  },
);

test('a second love on a post changes nothing', { tag: '@acceptance' }, async ({ openApp }) => {
  const { author, viewer } = await createFollowedPost({ credits: 5 });
  const page = await openApp(viewer);
  await getButton(page, 'Love, 0 loves').click();
  await expect.poll(() => fixtures.getCredits(viewer.id)).toBe(4);

  await getButton(page, 'Loved, 1 love').click();

  await expect(getButton(page, 'Loved, 1 love')).toBeVisible();
  await expectCredits(page, 4);
  expect(await fixtures.getCredits(viewer.id)).toBe(4);
  expect(await getEarnedCents(author)).toBe(1);
});

test('a love without credit opens the Love Store', { tag: '@acceptance' }, async ({ openApp }) => {
  const { viewer } = await createFollowedPost({ credits: 0 });
  const page = await openApp(viewer);
  await expectCredits(page, 0);

  await getButton(page, 'Love, 0 loves').click();

  await expect(page.getByRole('heading', { name: 'Love Store' })).toBeVisible();
});

test('a love shows before the network answers', async ({ openApp }) => {
  const { viewer } = await createFollowedPost({ credits: 5 });
  const page = await openApp(viewer);
  await expectCredits(page, 5);
  await page.route(getCallableUrl('lovePost'), () => {});

  await getButton(page, 'Love, 0 loves').click();

  await expect(getButton(page, 'Loved, 1 love')).toBeVisible();
  await expectCredits(page, 4);
  expect(await fixtures.getCredits(viewer.id)).toBe(5);
});

test("the sender's love stays counted when a card arrives without it", async ({ openApp }) => {
  const { viewer, post } = await createFollowedPost({ caption: 'Before' });
  await fixtures.call(await fixtures.createUser({ credits: 1 }), 'lovePost', { postId: post.id });
  const page = await openApp(viewer);
  await getButton(page, 'Love, 1 love').click();
  await expect.poll(() => getStoredLoveCount(post)).toBe(2);

  await fixtures.updateDocument(`posts/${post.id}`, { loveCount: 1, caption: 'Not folded yet' });
  await page.reload();

  await expect(page.getByText('Not folded yet')).toBeVisible();
  await expect(getButton(page, 'Loved, 2 loves')).toBeVisible();
});
