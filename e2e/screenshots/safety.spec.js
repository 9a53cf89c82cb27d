import { fixtures, navigate, test } from '../support/app.js';
import { takeScreenshots, takeStateScreenshots } from '../support/screenshot.js';

const getButton = (page, name) => page.getByRole('button', { name }).last();

async function captureWhenShown(page, text, name) {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.getByText(text).last().scrollIntoViewIfNeeded();
  await takeScreenshots(page, `safety/${name}`);
}

test('settings', async ({ openApp }) => {
  const page = await openApp({ id: 'maya' }, { route: 'Settings' });
  await captureWhenShown(page, 'Edit profile', 'settings');
  await captureWhenShown(page, 'Every love pays', 'settings-end');

  for (const [route, text, name] of [
    ['CommunityGuidelines', 'Not allowed', 'guidelines'],
    ['Credits', 'Jakub Mede', 'credits'],
    ['AccountStatus', 'good standing', 'status-empty'],
    ['DeleteAccount', 'Before you go', 'delete'],
    ['HiddenWords', 'No hidden words yet', 'hidden-words-empty'],
  ]) {
    await navigate(page, route);
    await captureWhenShown(page, text, name);
  }
  await page
    .getByLabel('Add a word')
    .fill(`scam, free followers, 🤮, احتيال, ${'very long '.repeat(8)}`);
  await getButton(page, /^Add$/).click();
  await captureWhenShown(page, '5 hidden', 'hidden-words');
});

test('reporting and blocking', async ({ openApp }) => {
  const user = await fixtures.createUser({ credits: 1280 });
  await fixtures.subscribe(user, 'noor_cooks');
  const longName = await fixtures.createUser({
    displayName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff',
  });
  for (const id of [longName.id, 'growfast', 'jonas']) await fixtures.blockUser(user, id);
  const params = { targetType: 'user', targetId: 'noor_cooks', userId: 'noor_cooks' };
  const page = await openApp(user, { route: 'Report', params });
  await captureWhenShown(page, 'What’s wrong', 'report');

  await getButton(page, 'Spam or scams').click();
  await page.getByRole('switch').last().click();
  await captureWhenShown(page, 'You subscribe to them', 'report-details');

  await takeStateScreenshots(page, 'safety/blocked', {
    route: 'BlockedUsers',
    callable: 'listBlockedUsers',
  });
  await captureWhenShown(page, 'GrowFast', 'blocked');

  await navigate(page, 'DeleteAccount');
  await captureWhenShown(page, 'Subscriptions to cancel', 'delete-subscriber');
  await getButton(page, 'Delete my account').click();
  await captureWhenShown(page, 'Delete forever', 'delete-confirmation');
});

test('moderation', async ({ openApp }) => {
  const page = await openApp({ id: 'robin' });
  await takeStateScreenshots(page, 'safety/queue', { route: 'Moderation', callable: 'listCases' });
  await captureWhenShown(page, 'Want 10k', 'queue');

  await getButton(page, 'Impersonation').click();
  await getButton(page, 'Show media').click();
  await page.getByText('Reload media').waitFor();
  await captureWhenShown(page, /^Reported /, 'case');
  await captureWhenShown(page, 'Dismiss, no violation', 'case-actions');
  await getButton(page, 'Remove post').click();
  await captureWhenShown(page, 'Guideline broken', 'sanction');

  await navigate(page, 'Moderation');
  await page.getByRole('tab', { name: 'Appeals' }).last().click();
  await page.getByText('Nobody asked').last().click();
  await captureWhenShown(page, 'Decline appeal', 'case-appeal');
  await takeStateScreenshots(page, 'safety/audit-log', {
    route: 'AuditLog',
    callable: 'listAuditLog',
  });
  await captureWhenShown(page, 'Viewed media', 'audit-log');
});

test('reported video and audio', async ({ openApp }) => {
  const page = await openApp({ id: 'robin' });
  for (const kind of ['long_video', 'audio']) {
    const post = await fixtures.createPublishedPost({ kind, caption: 'Not my recording' });
    const report = { targetType: 'post', targetId: post.id };
    const { id: caseId } = await fixtures.createReport({ id: 'sam' }, report);
    const target = { route: 'ModerationCase', params: { caseId } };
    if (kind === 'audio') await navigate(page, target.route, target.params);
    else await takeStateScreenshots(page, 'safety/case', { ...target, callable: 'getCase' });
    await getButton(page, 'Show media').click();
    await captureWhenShown(page, 'Reload media', `case-${kind}`);
  }
});

test('states of the account screens', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  for (const [name, route, callable] of [
    ['status', 'AccountStatus', 'listOwnSanctions'],
    ['delete', 'DeleteAccount', 'getDeletionSummary'],
  ]) {
    await takeStateScreenshots(page, `safety/${name}`, { route, callable });
  }
  await navigate(page, 'BlockedUsers');
  await captureWhenShown(page, 'You haven’t blocked anyone', 'blocked-empty');
});

test('suspension', async ({ openApp }) => {
  const user = await fixtures.createUser({
    displayName: 'Fast Cash',
    bio: 'Double your money in a day',
  });
  const report = { targetType: 'user', targetId: user.id };
  const { id: caseId } = await fixtures.createReport({ id: 'sam' }, report);
  await fixtures.applySanction({ id: 'robin', role: 'moderator' }, caseId, 'suspension');
  const page = await openApp(user);
  await captureWhenShown(page, 'What was reported', 'suspended');

  await getButton(page, 'Appeal').click();
  await captureWhenShown(page, 'Why was this a mistake?', 'appeal');

  await getButton(page, 'Back').click();
  await fixtures.deleteAccount(user);
  await captureWhenShown(page, 'This account has been deleted', 'deleted');
});
