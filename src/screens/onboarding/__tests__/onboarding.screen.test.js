import { fireEvent, screen } from '@testing-library/react-native';
import { fixtures, renderApp } from '../../../../test/support/renderApp';

const createUniqueId = () => `user${Math.random().toString(36).slice(2)}`;

test('sign-in does not start until the terms are accepted', async () => {
  await renderApp();

  fireEvent.press(await screen.findByRole('button', { name: 'Continue with email' }));

  expect(screen.getByText('Check the box to continue.')).toBeOnTheScreen();
});

test('an invalid email is explained beside its field', async () => {
  await renderApp({ route: 'SignIn', params: { channel: 'email' } });

  fireEvent.changeText(screen.getByLabelText('Email address'), 'maya@');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));

  expect(await screen.findByText('That doesn’t look like an email address.')).toBeOnTheScreen();
});

test('a code that was never sent is refused', async () => {
  const params = { channel: 'email', destination: `${createUniqueId()}@example.com` };
  await renderApp({ route: 'Code', params });

  fireEvent.changeText(screen.getByLabelText('Six-digit code'), '123 456');

  expect(await screen.findByText('That code has expired. Ask for a new one.')).toBeOnTheScreen();
});

test('a taken handle is reported while it is typed', async () => {
  const { handle } = await fixtures.createUser();
  await renderApp({ user: { id: createUniqueId() } });

  fireEvent.changeText(screen.getByLabelText('Handle'), handle.toUpperCase());

  expect(await screen.findByText('That handle is taken.')).toBeOnTheScreen();
});
