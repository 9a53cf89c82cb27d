import { fixtures, navigate, test } from '../support/app.js';
import { clickLastButton } from '../support/buttons.js';
import { takeListenerStateScreenshots } from '../support/listenerScreenshots.js';
import {
  takeScreenshotsFromText,
  takeScreenshotsWithText,
  takeStateScreenshots,
} from '../support/screenshot.js';
import { LONG_NAME, MODERATOR, RIGHT_TO_LEFT_NAME } from './sampleData.js';

async function createSanctionedUser(sanctionType) {
  const user = await fixtures.createUser({
    displayName: 'Fast Cash',
    bio: 'Double your money in a day',
  });
  const report = { targetType: 'user', targetId: user.id };
  const { id: caseId } = await fixtures.createReport(await fixtures.createUser(), report);
  await fixtures.applySanction(MODERATOR, caseId, sanctionType);
  return user;
}

test('settings', async ({ openApp }) => {
  const page = await openApp({ id: 'maya' }, { route: 'Settings' });
  await takeScreenshotsWithText(page, 'Edit profile', 'settings/settings');
  await takeScreenshotsFromText(page, 'Privacy and safety', 'settings/settings-safety');
  await takeScreenshotsFromText(page, 'Every love pays', 'settings/settings-end');
  await clickLastButton(page, 'Sign out');
  await takeScreenshotsWithText(page, 'Sign out?', 'settings/sign-out');
});

test('settings of a moderator', async ({ openApp }) => {
  const moderator = await fixtures.createUser({ displayName: LONG_NAME, role: 'moderator' });
  await takeScreenshotsWithText(
    await openApp(moderator, { route: 'Settings' }),
    /^Staff$/,
    'settings/settings-staff',
  );
});

test('guidelines and credits', async ({ openApp }) => {
  const page = await openApp({ id: 'maya' }, { route: 'CommunityGuidelines' });
  await takeScreenshotsWithText(page, 'Not allowed', 'settings/guidelines');
  await navigate(page, 'Credits');
  await takeScreenshotsWithText(page, 'Jakub Mede', 'settings/credits');
});

test('hidden words', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser(), { route: 'HiddenWords' });
  await takeScreenshotsWithText(page, 'No hidden words yet', 'settings/hidden-words-empty');
  await page
    .getByLabel('Add a word')
    .fill(`scam, free followers, 🤮, احتيال, ${'very long '.repeat(8)}`);
  await clickLastButton(page, /^Add$/);
  await takeScreenshotsWithText(page, '5 hidden', 'settings/hidden-words');
});

test('hidden words before they load', async ({ openApp }) => {
  await takeListenerStateScreenshots(await openApp(), 'settings/hidden-words', {
    user: await fixtures.createUser(),
    route: 'HiddenWords',
    collectionName: 'preferences',
  });
});

test('blocked accounts', async ({ openApp }) => {
  const user = await fixtures.createUser();
  for (const displayName of ['GrowFast Promo', RIGHT_TO_LEFT_NAME, LONG_NAME]) {
    await fixtures.blockUser(user, (await fixtures.createUser({ displayName })).id);
  }
  const page = await openApp(user);
  await takeStateScreenshots(page, 'settings/blocked', {
    route: 'BlockedUsers',
    callable: 'listBlockedUsers',
  });
  await takeScreenshotsWithText(page, 'GrowFast', 'settings/blocked');
});

test('an account without blocks or sanctions', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser(), { route: 'BlockedUsers' });
  await takeScreenshotsWithText(page, 'You haven’t blocked anyone', 'settings/blocked-empty');
  await navigate(page, 'AccountStatus');
  await takeScreenshotsWithText(page, 'good standing', 'settings/status-empty');
});

test('account status and appeal', async ({ openApp }) => {
  const page = await openApp(await createSanctionedUser('removal'));
  await takeStateScreenshots(page, 'settings/status', {
    route: 'AccountStatus',
    callable: 'listOwnSanctions',
  });
  await takeScreenshotsWithText(page, 'What was reported', 'settings/status');
  await clickLastButton(page, 'Appeal');
  await takeScreenshotsWithText(page, 'Why was this a mistake?', 'settings/appeal');
});

test('account deletion', async ({ openApp }) => {
  const user = await fixtures.createUserWithBalance(123_456, { credits: 12_345 });
  const creator = await fixtures.createUser({ displayName: LONG_NAME, subPriceCents: 499 });
  await fixtures.buySubscription(user, creator.id);
  const page = await openApp(user);
  await takeStateScreenshots(page, 'settings/delete', {
    route: 'DeleteAccount',
    callable: 'getDeletionSummary',
  });
  await takeScreenshotsWithText(page, 'Before you go', 'settings/delete');
  await takeScreenshotsFromText(page, 'Subscriptions to cancel', 'settings/delete-subscriptions');
  await clickLastButton(page, 'Delete my account');
  await takeScreenshotsWithText(page, 'Delete forever', 'settings/delete-confirmation');
});

test('a suspended and then deleted account', async ({ openApp }) => {
  const user = await createSanctionedUser('suspension');
  const page = await openApp(user);
  await takeScreenshotsWithText(page, 'What was reported', 'settings/suspended');
  await fixtures.deleteAccount(user);
  await takeScreenshotsWithText(page, 'This account has been deleted', 'settings/deleted');
});
