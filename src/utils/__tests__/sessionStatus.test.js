import {
  getExitReason,
  getMediaStatus,
  listAwaitedUserIds,
  listHostActions,
} from '../sessionStatus';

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

describe('media', () => {
  const host = createMember({ id: 'host', role: 'host' });
  const connectedMedia = { host: { state: 'connected' } };

  test.each([
    [[], {}, 'hostAway'],
    [[{ ...host, isCameraPaused: true }], connectedMedia, 'hostAway'],
    [[host], {}, 'connecting'],
    [[host], connectedMedia, 'connected'],
  ])(
    "with speakers %j and media %j a viewer's status is %s",
    (speakers, remoteMediaByUserId, expected) => {
      const state = { room: { speakers }, media: { remoteMediaByUserId }, isConnected: true };

      expect(getMediaStatus(state)).toBe(expected);
    },
  );

  test.each([
    ['a publisher without a connection', { remoteMediaByUserId: {} }, ['host']],
    [
      'the sender of an offer who is not listed',
      { signals: [{ type: 'offer', senderId: 'sam' }] },
      ['sam'],
    ],
    ['nobody once all are connected', { signals: [{ type: 'offer', senderId: 'host' }] }, []],
  ])('a room awaits %s', (_description, fields, expected) => {
    const state = { members: [host], remoteMediaByUserId: connectedMedia, ...fields };

    expect(listAwaitedUserIds(state)).toEqual(expected);
  });
});
