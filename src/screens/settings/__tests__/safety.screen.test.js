import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fixtures, renderApp } from '../../../../test/support/renderApp';

async function createReportedPost(kind) {
  const author = await fixtures.createUser();
  const post = await fixtures.createPublishedPost({ author, kind, caption: 'Buy followers' });
  const target = { targetType: 'post', targetId: post.id };
  const { id: caseId } = await fixtures.createReport(await fixtures.createUser(), target);
  return { author, caseId, moderator: await fixtures.createUser({ role: 'moderator' }) };
}

const pressText = async (text) => fireEvent.press(await screen.findByText(text));

test('each safety row of Settings opens its screen', async () => {
  await renderApp({ user: await fixtures.createUser(), route: 'Settings' });
  const expectedTextByRow = {
    'Blocked accounts': 'You haven’t blocked anyone',
    'Hidden words': 'No hidden words yet',
    'Account status': 'You’re in good standing',
    'Community guidelines': 'No quiet penalties',
    Credits: 'Aitzol Berasategi',
    'Delete account': 'Your profile and posts are erased',
  };

  for (const [rowTitle, expectedText] of Object.entries(expectedTextByRow)) {
    await pressText(rowTitle);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  }
});

test('each row of Settings that leads to another area opens its screen', async () => {
  await renderApp({ user: await fixtures.createUser({ role: 'moderator' }), route: 'Settings' });
  const expectedHeadingByRow = {
    'Edit profile': 'Edit profile',
    'Payout review': 'Payout review',
    'Creator Dashboard': 'Creator Dashboard',
    Wallet: 'Wallet',
    'Manage subscriptions': 'Subscriptions',
    'Saved posts': /^Saved/,
    'Find friends': 'Find friends',
    Notifications: /^Notification/,
    'Data saver': 'Data saver',
  };

  for (const [rowTitle, name] of Object.entries(expectedHeadingByRow)) {
    await pressText(new RegExp(`${rowTitle}$`));
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  }
});

test('the link rows of Settings open the configured addresses', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const { adapters } = await renderApp({ user: await fixtures.createUser(), route: 'Settings' });

  for (const title of ['Help and support', 'Terms of service', 'Privacy policy']) {
    await pressText(title);
  }

  const { support, terms, privacy } = adapters.links;
  expect(openURL.mock.calls).toEqual([[support], [terms], [privacy]]);
});

test('reported audio that fails to play offers a reload', async () => {
  const { caseId, moderator } = await createReportedPost('audio');
  await renderApp({ user: moderator, route: 'ModerationCase', params: { caseId } });
  await pressText('Show media');
  const { player } = (await screen.findByLabelText('Reported audio')).props;

  await act(async () => player.emit('statusChange', { status: 'error' }));

  expect(screen.getByText(/This didn’t play/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reload media' })).toBeOnTheScreen();
});

test('an ordinary user has no access to the staff screens', async () => {
  const { navigate } = await renderApp({ user: await fixtures.createUser(), route: 'Settings' });
  expect(screen.queryByText('Moderation')).toBeNull();

  await navigate('Moderation');

  expect(await screen.findByText('Only Fondly staff can do that.')).toBeOnTheScreen();
});

test('a report is sent with the chosen reason', async () => {
  const [user, other] = await Promise.all([fixtures.createUser(), fixtures.createUser()]);
  const params = { targetType: 'user', targetId: other.id, userId: other.id };
  await renderApp({ user, route: 'Report', params });

  await pressText('Hate speech');
  await pressText('Send report');

  await screen.findByText(/Report sent/);
  expect(await fixtures.listDocuments('reports')).toContainEqual(
    expect.objectContaining({ targetId: other.id, reason: 'hate' }),
  );
});

test('a suspension appears in the audit log', async () => {
  const { author, caseId, moderator } = await createReportedPost();
  const { navigate } = await renderApp({
    user: moderator,
    route: 'ModerationCase',
    params: { caseId },
  });

  await pressText('Suspend account');
  await pressText('Confirm and notify');
  await screen.findByText('Lift suspension');
  await navigate('AuditLog');

  expect(await screen.findByText(`Suspended @${author.handle}`)).toBeOnTheScreen();
});

test('a suspended user cannot send an empty appeal', async () => {
  const { author, caseId, moderator } = await createReportedPost();
  await fixtures.applySanction(moderator, caseId, 'suspension');
  await renderApp({ user: author });

  await pressText('Appeal');

  expect(await screen.findByRole('button', { name: 'Send appeal' })).toBeDisabled();
});
