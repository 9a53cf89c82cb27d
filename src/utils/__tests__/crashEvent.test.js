import { prepareCrashEvent } from '../crashEvent';

test('an offline event is dropped', () => {
  expect(prepareCrashEvent({ message: 'crash' }, false)).toBeNull();
});

test('an event loses its user, addresses and links', () => {
  const value = 'maya@example.com +14155550123 https://media.example/a?X-Amz-Signature=1 failed';

  const event = prepareCrashEvent(
    { user: { id: 'maya' }, exception: { values: [{ value }] } },
    true,
  );

  expect(event).toEqual({
    exception: { values: [{ value: '[redacted] [redacted] [redacted] failed' }] },
  });
});
