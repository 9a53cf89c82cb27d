import { callAs, fixtures, getRefusalReason } from '../../../../test/support/backend.js';

let author;
let reporter;
let moderator;
let post;

beforeEach(async () => {
  [author, reporter, moderator] = await Promise.all([
    fixtures.createUser({ displayName: 'Rude Name', bio: 'Rude bio' }),
    fixtures.createUser(),
    fixtures.createUser({ role: 'moderator' }),
  ]);
  post = await fixtures.createPublishedPost({ author, caption: 'Buy followers' });
});

async function sanctionTarget(type, target = { targetType: 'post', targetId: post.id }) {
  const { id: caseId } = await fixtures.createReport(reporter, target);
  return fixtures.applySanction(moderator, caseId, type);
}

function reverseSanction(sanctionId) {
  return fixtures.call(moderator, 'reverseSanction', { sanctionId });
}

function getPost(user) {
  return callAs(user, 'getPost', { postId: post.id });
}

describe('a removed post', () => {
  test('disappears', async () => {
    await sanctionTarget('removal');

    expect(await getRefusalReason(getPost(reporter))).toBe('post-not-found');
  });

  test('is named to its author with the reason', async () => {
    await sanctionTarget('removal');

    expect(await fixtures.listDocuments(`users/${author.id}/notifications`)).toMatchObject([
      {
        title: 'Your post was removed',
        body: expect.stringMatching(/Buy followers.*Spam or scams/),
      },
    ]);
  });

  test('closes its reports as actioned', async () => {
    await sanctionTarget('removal');

    expect(await fixtures.listDocuments('reports')).toMatchObject([{ state: 'actioned' }]);
  });

  test('returns with its media when it is restored', async () => {
    await reverseSanction(await sanctionTarget('removal'));

    expect((await fetch((await getPost(reporter)).media[0].full.url)).status).toBe(200);
  });

  test('is logged once when the request is repeated', async () => {
    const { id } = await fixtures.createReport(reporter, { targetType: 'post', targetId: post.id });
    await fixtures.applySanction(moderator, id, 'removal');

    await fixtures.applySanction(moderator, id, 'removal');

    expect(await fixtures.listDocuments('auditLog')).toMatchObject([{ action: 'removal' }]);
  });
});

describe('a removed comment', () => {
  let target;

  beforeEach(async () => {
    const comment = await fixtures.createComment(author, post.id, 'Rude comment');
    target = { targetType: 'comment', targetId: comment.id, parentId: post.id };
  });

  async function listComments() {
    return (await callAs(reporter, 'listComments', { postId: post.id })).items;
  }

  test('disappears and is no longer counted', async () => {
    await sanctionTarget('removal', target);

    expect(await listComments()).toEqual([]);
    expect((await getPost(reporter)).commentCount).toBe(0);
  });

  test('is listed and counted again when it is restored', async () => {
    await reverseSanction(await sanctionTarget('removal', target));

    expect(await listComments()).toMatchObject([{ text: 'Rude comment' }]);
    expect((await getPost(reporter)).commentCount).toBe(1);
  });

  test('is not restored when its author had deleted it', async () => {
    const { id: caseId } = await fixtures.createReport(reporter, target);
    await fixtures.call(author, 'deleteComment', { postId: post.id, commentId: target.targetId });

    await reverseSanction(await fixtures.applySanction(moderator, caseId, 'removal'));

    expect(await listComments()).toEqual([]);
  });
});

test('the comment of a deleted account can be reported and removed', async () => {
  const commenter = await fixtures.createUser();
  const comment = await fixtures.createComment(commenter, post.id);
  await fixtures.deleteAccount(commenter);

  await sanctionTarget('removal', {
    targetType: 'comment',
    targetId: comment.id,
    parentId: post.id,
  });

  expect(await fixtures.listDocuments(`posts/${post.id}/comments`)).toEqual([]);
});

describe('in a live session', () => {
  test('a removed chat message is deleted', async () => {
    const session = await fixtures.startSession();
    const { id } = await fixtures.sendChatMessage(author, session.id, 'Rude message');

    await sanctionTarget('removal', { targetType: 'message', targetId: id, parentId: session.id });

    expect(await fixtures.listDocuments(`sessions/${session.id}/messages`)).toEqual([]);
  });

  test('a removed chat message can be restored', async () => {
    const session = await fixtures.startSession();
    const message = await fixtures.sendChatMessage(author, session.id, 'Rude message');
    const target = { targetType: 'message', targetId: message.id, parentId: session.id };

    await reverseSanction(await sanctionTarget('removal', target));

    expect(await fixtures.listDocuments(`sessions/${session.id}/messages`)).toEqual([message]);
  });

  test('a moderator can end the session of a reported host', async () => {
    const session = await fixtures.startSession({ host: author });

    await sanctionTarget('sessionEnd', { targetType: 'user', targetId: author.id });

    expect(await fixtures.getDocument(`sessions/${session.id}`)).toMatchObject({ state: 'ended' });
  });
});

describe('a removed profile', () => {
  test('loses its name and bio', async () => {
    await sanctionTarget('removal', { targetType: 'user', targetId: author.id });

    const user = await fixtures.getDocument(`users/${author.id}`);
    expect(user).toMatchObject({ displayName: author.handle, bio: '' });
  });

  test('keeps a newer bio when it is restored', async () => {
    const sanctionId = await sanctionTarget('removal', { targetType: 'user', targetId: author.id });
    await fixtures.updateDocument(`users/${author.id}`, { bio: 'New bio' });

    await reverseSanction(sanctionId);

    const user = await fixtures.getDocument(`users/${author.id}`);
    expect(user).toMatchObject({ displayName: 'Rude Name', bio: 'New bio' });
  });
});

describe('a suspension', () => {
  test('refuses the next call', async () => {
    await sanctionTarget('suspension');

    expect(await getRefusalReason(getPost(author))).toBe('account-suspended');
  });

  test("leaves the author's posts visible, because only a removal hides content", async () => {
    await sanctionTarget('suspension');

    expect(await getPost(reporter)).toMatchObject({ id: post.id });
  });

  test('ends when it is reversed', async () => {
    await reverseSanction(await sanctionTarget('suspension'));

    expect(await getPost(author)).toMatchObject({ id: post.id });
  });

  test('continues while another suspension is active', async () => {
    await sanctionTarget('suspension', { targetType: 'user', targetId: author.id });

    await reverseSanction(await sanctionTarget('suspension'));

    expect(await getRefusalReason(getPost(author))).toBe('account-suspended');
  });
});

describe('an appeal', () => {
  let sanctionId;

  beforeEach(async () => {
    sanctionId = await sanctionTarget('suspension');
    await callAs(author, 'appealSanction', { sanctionId, text: 'It was a joke' });
  });

  async function listAppealedCases() {
    return (await callAs(moderator, 'listCases', { queue: 'appealed' })).items;
  }

  test('puts the case in the appeal queue', async () => {
    expect(await listAppealedCases()).toMatchObject([{ author: { id: author.id } }]);
  });

  test('is granted by a reversal', async () => {
    await reverseSanction(sanctionId);

    const { items } = await callAs(author, 'listOwnSanctions');
    expect(items).toMatchObject([{ state: 'reversed', appeal: { state: 'granted' } }]);
    expect(await listAppealedCases()).toEqual([]);
  });

  test('cannot be repeated after its rejection', async () => {
    await fixtures.call(moderator, 'rejectAppeal', { sanctionId });

    const request = callAs(author, 'appealSanction', { sanctionId, text: 'Please' });

    expect(await getRefusalReason(request)).toBe('appeal-unavailable');
  });
});
