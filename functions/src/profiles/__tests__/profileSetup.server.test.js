import sharp from 'sharp';
import { backend, callAs, fixtures, getRefusalReason } from '../../../../test/support/backend.js';
import { createSplitImage, getColorAt } from '../../../../test/support/mediaFiles.js';

const PROFILE = { displayName: 'Maya', interests: [], isAdult: true, hasAcceptedTerms: true };

const createProfile = (id, fields) => callAs({ id }, 'createProfile', { ...PROFILE, ...fields });

test('a handle is taken regardless of letter case', async () => {
  await createProfile('first', { handle: 'Maya' });

  expect(await callAs({ id: 'second' }, 'checkHandle', { handle: '@MAYA' })).toEqual({
    handle: 'maya',
    reason: 'handle-taken',
  });
});

test('only one of two simultaneous sign-ups gets a handle', async () => {
  await Promise.allSettled(['first', 'second'].map((id) => createProfile(id, { handle: 'maya' })));

  expect(await fixtures.listDocuments('users')).toHaveLength(1);
});

test('a handle shaped like a reserved document id is accepted', async () => {
  await createProfile('first', { handle: '__maya__' });

  expect(await fixtures.getDocument('users/first')).toMatchObject({ handle: '__maya__' });
});

test('a repeated request keeps the existing wallet', async () => {
  const user = await fixtures.createUser({ credits: 5 });

  await createProfile(user.id, { handle: user.handle });

  expect(await fixtures.getCredits(user.id)).toBe(5);
});

test('a profile needs the age declaration', async () => {
  const request = createProfile('first', { handle: 'maya', isAdult: false });

  expect(await getRefusalReason(request)).toBe('invalid-input');
});

describe('a 4032x3024 avatar with EXIF orientation 6 and GPS tags', () => {
  let servedAvatar;

  beforeEach(async () => {
    const photo = await createSplitImage(4032, 3024)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    await createProfile('first', { handle: 'maya', avatarBase64: photo.toString('base64') });
    const { avatarKey } = await fixtures.getDocument('users/first');
    const response = await fetch(await backend.context.objectStorage.signUrl(avatarKey));
    servedAvatar = Buffer.from(await response.arrayBuffer());
  });

  test('is served upright', async () => {
    expect(await getColorAt(servedAvatar, 0.9, 0.1)).toBe('red');
    expect(await getColorAt(servedAvatar, 0.1, 0.9)).toBe('blue');
  });

  test('is served without its location', async () => {
    expect((await sharp(servedAvatar).metadata()).exif).toBeUndefined();
  });
});

test('an avatar that is not an image is refused', async () => {
  const request = createProfile('first', { handle: 'maya', avatarBase64: btoa('plain text') });

  expect(await getRefusalReason(request)).toBe('avatar-unreadable');
});

test('a removed avatar leaves storage', async () => {
  const user = await fixtures.createUser({ avatarPhoto: 'cat' });
  const { avatarKey } = await fixtures.getDocument(`users/${user.id}`);

  await callAs(user, 'removeAvatar');

  expect(backend.mediaStore.listKeys()).not.toContain(avatarKey);
});
