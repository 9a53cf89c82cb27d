import { fixtures, navigate, test } from '../support/app.js';
import { clickLastButton } from '../support/buttons.js';
import {
  takeScreenshotsFromText,
  takeScreenshotsWithText,
  takeStateScreenshots,
} from '../support/screenshot.js';
import { LONG_NAME, MODERATOR, stubEmptyPage } from './sampleData.js';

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
  await fixtures.buySubscription(viewer, creator.id);
  const params = { targetType: 'user', targetId: creator.id, userId: creator.id };
  const page = await openApp(viewer, { route: 'Report', params });
  await takeScreenshotsWithText(page, 'What’s wrong', 'moderation/report');

  await clickLastButton(page, 'Spam or scams');
  await page.getByRole('switch').last().click();
  await takeScreenshotsWithText(page, 'You subscribe to them', 'moderation/report-details');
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
  await takeScreenshotsWithText(page, '2 reports', 'moderation/queue');
});

test('appeal review', async ({ openApp }) => {
  const page = await openApp(MODERATOR, { route: 'Moderation' });
  await page.getByRole('tab', { name: 'Appeals' }).click();
  await takeScreenshotsWithText(page, /^Appealed$/, 'moderation/queue-appeals');
  await page.getByText('Nobody asked').last().click();
  await takeScreenshotsFromText(page, 'Decisions', 'moderation/case-appeal');
});

test('decided cases', async ({ openApp }) => {
  const screen = await reportSeededPost('short_video');
  await fixtures.call(MODERATOR, 'dismissCase', screen.params);
  const page = await openApp(MODERATOR, { route: 'Moderation' });
  await page.getByRole('tab', { name: 'Decided' }).click();
  await takeScreenshotsWithText(page, 'Dismissed', 'moderation/queue-decided');
  await navigate(page, screen.route, screen.params);
  await takeScreenshotsWithText(page, /^Reported /, 'moderation/case-dismissed');
});

test('case and sanction', async ({ openApp }) => {
  const page = await openApp(MODERATOR);
  const screen = await reportSeededPost('image');
  await takeStateScreenshots(page, 'moderation/case', { ...screen, callable: 'getCase' });
  await clickLastButton(page, 'Show media');
  await page.getByText('Reload media').waitFor();
  await takeScreenshotsFromText(page, /^Reported /, 'moderation/case');
  await takeScreenshotsFromText(page, 'Take action', 'moderation/case-actions');
  await clickLastButton(page, 'Remove post');
  await takeScreenshotsWithText(page, 'Guideline broken', 'moderation/sanction');
});

for (const kind of ['long_video', 'audio']) {
  test(`case of a post of kind ${kind}`, async ({ openApp }) => {
    const page = await openApp(MODERATOR, await reportSeededPost(kind));
    await clickLastButton(page, 'Show media');
    await takeScreenshotsWithText(page, 'Reload media', `moderation/case-${kind}`);
  });
}

test('audit log', async ({ openApp }) => {
  const page = await openApp(MODERATOR);
  await takeStateScreenshots(page, 'moderation/audit-log', {
    route: 'AuditLog',
    callable: 'listAuditLog',
  });
  await takeScreenshotsWithText(page, 'By @robin', 'moderation/audit-log');
});

test('empty staff lists', async ({ openApp }) => {
  const page = await openApp(MODERATOR);
  await stubEmptyPage(page, 'listCases');
  await stubEmptyPage(page, 'listAuditLog');
  await navigate(page, 'Moderation');
  await takeScreenshotsWithText(page, 'No open reports', 'moderation/queue-empty');
  await navigate(page, 'AuditLog');
  await takeScreenshotsWithText(page, 'Nothing logged yet', 'moderation/audit-log-empty');
});
