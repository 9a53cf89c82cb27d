import { fixtures, navigate, test } from '../support/app.js';
import { takeListenerStateScreenshots } from '../support/listenerScreenshots.js';
import { takeStateScreenshots } from '../support/screenshot.js';
import {
  clickButton,
  createScreenshotSteps,
  LONG_NAME,
  MODERATOR,
  RIGHT_TO_LEFT_NAME,
} from '../support/screenshotSteps.js';

const { captureWhenShown, captureScrolledTo } = createScreenshotSteps('settings');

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
  await captureWhenShown(page, 'Edit profile', 'settings');
  await captureScrolledTo(page, 'Privacy and safety', 'settings-safety');
  await captureScrolledTo(page, 'Every love pays', 'settings-end');
  await clickButton(page, 'Sign out');
  await captureWhenShown(page, 'Sign out?', 'sign-out');
});

test('settings of a moderator', async ({ openApp }) => {
  const moderator = await fixtures.createUser({ displayName: LONG_NAME, role: 'moderator' });
  await captureWhenShown(
    await openApp(moderator, { route: 'Settings' }),
    /^Staff$/,
    'settings-staff',
  );
});

test('guidelines and credits', async ({ openApp }) => {
  const page = await openApp({ id: 'maya' }, { route: 'CommunityGuidelines' });
  await captureWhenShown(page, 'Not allowed', 'guidelines');
  await navigate(page, 'Credits');
  await captureWhenShown(page, 'Jakub Mede', 'credits');
});

test('hidden words', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser(), { route: 'HiddenWords' });
  await captureWhenShown(page, 'No hidden words yet', 'hidden-words-empty');
  await page
    .getByLabel('Add a word')
    .fill(`scam, free followers, 🤮, احتيال, ${'very long '.repeat(8)}`);
  await clickButton(page, /^Add$/);
  await captureWhenShown(page, '5 hidden', 'hidden-words');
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
  await captureWhenShown(page, 'GrowFast', 'blocked');
});

test('an account without blocks or sanctions', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser(), { route: 'BlockedUsers' });
  await captureWhenShown(page, 'You haven’t blocked anyone', 'blocked-empty');
  await navigate(page, 'AccountStatus');
  await captureWhenShown(page, 'good standing', 'status-empty');
});

test('account status and appeal', async ({ openApp }) => {
  const page = await openApp(await createSanctionedUser('removal'));
  await takeStateScreenshots(page, 'settings/status', {
    route: 'AccountStatus',
    callable: 'listOwnSanctions',
  });
  await captureWhenShown(page, 'What was reported', 'status');
  await clickButton(page, 'Appeal');
  await captureWhenShown(page, 'Why was this a mistake?', 'appeal');
});

test('account deletion', async ({ openApp }) => {
  const user = await fixtures.createUserWithBalance(123_456, { credits: 12_345 });
  const creator = await fixtures.createUser({ displayName: LONG_NAME, subPriceCents: 499 });
  await fixtures.subscribe(user, creator.id);
  const page = await openApp(user);
  await takeStateScreenshots(page, 'settings/delete', {
    route: 'DeleteAccount',
    callable: 'getDeletionSummary',
  });
  await captureWhenShown(page, 'Before you go', 'delete');
  await captureScrolledTo(page, 'Subscriptions to cancel', 'delete-subscriptions');
  await clickButton(page, 'Delete my account');
  await captureWhenShown(page, 'Delete forever', 'delete-confirmation');
});

test('a suspended and then deleted account', async ({ openApp }) => {
  const user = await createSanctionedUser('suspension');
  const page = await openApp(user);
  await captureWhenShown(page, 'What was reported', 'suspended');
  await fixtures.deleteAccount(user);
  await captureWhenShown(page, 'This account has been deleted', 'deleted');
});
