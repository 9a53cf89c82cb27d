import { getExitReason, listHostActions } from '../sessionStatus';

const createMember = (fields) => ({ joinId: 'own', status: 'present', ...fields });

test.each([
  [{ member: createMember() }, null],
  [{ member: createMember({ status: 'left' }) }, null],
  [{ joinError: { reason: 'unreachable' } }, null],
  [{ member: createMember(), block: {} }, 'blocked'],
  [{ member: createMember({ status: 'removed' }) }, 'removed'],
  [{ member: createMember({ joinId: 'other-device' }) }, 'superseded'],
  [{ joinError: { reason: 'session-full' } }, 'full'],
])('visit %j has exit reason %s', (visit, expected) => {
  expect(getExitReason({ joinId: 'own', ...visit })).toBe(expected);
});

test.each([
  ['video', { role: 'listener' }, 'muteChat'],
  ['audio', { role: 'listener' }, 'invite'],
  ['audio', { role: 'speaker' }, 'mute'],
  ['audio', { role: 'speaker', isMutedByHost: true }, 'allowUnmute'],
])("the host's first action in a %s session for %j is %s", (type, member, expected) => {
  expect(listHostActions(type, member)[0]).toBe(expected);
});
