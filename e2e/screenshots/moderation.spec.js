import { fixtures, navigate, test } from '../support/app.js';
import { takeStateScreenshots } from '../support/screenshot.js';
import {
  clickButton,
  createScreenshotSteps,
  LONG_NAME,
  MODERATOR,
  stubEmptyPage,
} from '../support/screenshotSteps.js';

const { captureWhenShown, captureScrolledTo } = createScreenshotSteps('moderation');

/** Reports a seeded post. A report changes nothing that its author or a viewer sees. */
async function reportSeededPost(kind) {
  const posts = await fixtures.listDocuments('posts');
  const post = posts.find((item) => item.kind === kind && item.status === 'published');
  const report = { targetType: 'post', targetId: post.id, reason: 'impersonation' };
  const { id: caseId } = await fixtures.createReport(await fixtures.createUser(), report);
  return { route: 'ModerationCase', params: { caseId } };
}

test('report', async ({ openApp }) => {
  const viewer = await fixtures.createUser();
  const creator = await fixtures.createUser({ subPriceCents: 499 });
  await fixtures.subscribe(viewer, creator.id);
  const params = { targetType: 'user', targetId: creator.id, userId: creator.id };
  const page = await openApp(viewer, { route: 'Report', params });
  await captureWhenShown(page, 'What’s wrong', 'report');

  await clickButton(page, 'Spam or scams');
  await page.getByRole('switch').last().click();
  await captureWhenShown(page, 'You subscribe to them', 'report-details');
});

test('queue', async ({ openApp }) => {
  const author = await fixtures.createUser({
    displayName: LONG_NAME,
    bio: 'ضاعف أموالك في يوم واحد',
  });
  for (const reason of ['impersonation', 'spam']) {
    const report = { targetType: 'user', targetId: author.id, reason };
    await fixtures.createReport(await fixtures.createUser(), report);
  }
  const page = await openApp(MODERATOR);
  await takeStateScreenshots(page, 'moderation/queue', {
    route: 'Moderation',
    callable: 'listCases',
  });
  await captureWhenShown(page, '2 reports', 'queue');
});

test('appeal review', async ({ openApp }) => {
  const page = await openApp(MODERATOR, { route: 'Moderation' });
  await page.getByRole('tab', { name: 'Appeals' }).click();
  await captureWhenShown(page, /^Appealed$/, 'queue-appeals');
  await page.getByText('Nobody asked').last().click();
  await captureScrolledTo(page, 'Decisions', 'case-appeal');
});

test('case and sanction', async ({ openApp }) => {
  const page = await openApp(MODERATOR);
  const screen = await reportSeededPost('image');
  await takeStateScreenshots(page, 'moderation/case', { ...screen, callable: 'getCase' });
  await clickButton(page, 'Show media');
  await page.getByText('Reload media').waitFor();
  await captureScrolledTo(page, /^Reported /, 'case');
  await captureScrolledTo(page, 'Take action', 'case-actions');
  await clickButton(page, 'Remove post');
  await captureWhenShown(page, 'Guideline broken', 'sanction');
});

for (const kind of ['long_video', 'audio']) {
  test(`case of a post of kind ${kind}`, async ({ openApp }) => {
    const page = await openApp(MODERATOR, await reportSeededPost(kind));
    await clickButton(page, 'Show media');
    await captureWhenShown(page, 'Reload media', `case-${kind}`);
  });
}

test('audit log', async ({ openApp }) => {
  const page = await openApp(MODERATOR);
  await takeStateScreenshots(page, 'moderation/audit-log', {
    route: 'AuditLog',
    callable: 'listAuditLog',
  });
  await captureWhenShown(page, 'By @robin', 'audit-log');
});

test('empty staff lists', async ({ openApp }) => {
  const page = await openApp(MODERATOR);
  await stubEmptyPage(page, 'listCases');
  await stubEmptyPage(page, 'listAuditLog');
  await navigate(page, 'Moderation');
  await captureWhenShown(page, 'No open reports', 'queue-empty');
  await navigate(page, 'AuditLog');
  await captureWhenShown(page, 'Nothing logged yet', 'audit-log-empty');
});
