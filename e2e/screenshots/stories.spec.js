import { fixtures, navigate, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import { createLongTextPost } from '../support/playback.js';
import { takeScreenshots, takeStateScreenshots } from '../support/screenshot.js';

const STORIES = {
  photo: { photos: ['summit-sunset'], caption: 'صباح الخير من القمة مع @maya #سفر' },
  video: { mediaType: 'video', clip: 'paint-brushes-vertical' },
  locked: { access: 'exclusive' },
};

for (const [name, postOptions] of Object.entries(STORIES)) {
  test(`a ${name} story`, async ({ openApp }) => {
    const { authorId } = await createLongTextPost({ kind: 'story', ...postOptions });
    await fixtures.createPublishedPost({ kind: 'story', author: { id: authorId } });
    const viewer = await fixtures.createUser({ credits: 12_345 });
    const page = await openApp(viewer, { route: 'StoryViewer', params: { userId: authorId } });
    await getButton(page, 'Pause').click();
    await takeScreenshots(page, `stories/${name}`);
  });
}

test('a story whose photo fails to load', async ({ openApp }) => {
  const { id, authorId } = await createLongTextPost({ kind: 'story' });
  const page = await openApp(await fixtures.createUser());
  await page.route(`**/posts/${id}/*`, (request) => request.abort());
  await navigate(page, 'StoryViewer', { userId: authorId });
  await getButton(page, 'Retry').waitFor();
  await takeScreenshots(page, 'stories/photo-error');
});

test('the story bar', async ({ openApp }) => {
  const viewer = await fixtures.createUser();
  for (const displayName of ['Yuki Tanaka', 'ليلى حسن', 'Wolfeschlegelsteinhausen', 'Theo']) {
    const author = await fixtures.createUser({ displayName });
    await fixtures.createPublishedPost({ kind: 'story', author });
    await fixtures.followUser(viewer, author.id);
  }
  const page = await openApp(viewer);
  await getButton(page, 'Theo’s story, new').waitFor();
  await takeScreenshots(page, 'stories/bar');
});

test('the states of the story viewer', async ({ openApp }) => {
  const viewer = await fixtures.createUser();
  const page = await openApp(viewer);
  await takeStateScreenshots(page, 'stories/viewer', {
    route: 'StoryViewer',
    params: { userId: viewer.id },
    callable: 'listStories',
  });
  await page.getByText('This story has ended').waitFor();
  await takeScreenshots(page, 'stories/ended');
});
