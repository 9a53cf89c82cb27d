import {
  backend,
  callAs,
  clock,
  fixtures,
  getRefusalReason,
} from '../../../../test/support/backend.js';
import { DAY_MS } from '../../../common/time.js';

let author;
let reporter;
let moderator;
let post;

beforeEach(async () => {
  [author, reporter, moderator] = await Promise.all([
    fixtures.createUser({ subPriceCents: 499 }),
    fixtures.createUser(),
    fixtures.createUser({ role: 'moderator' }),
  ]);
  post = await fixtures.createPublishedPost({ author, caption: 'Buy followers' });
});

function reportPost(user = reporter, postId = post.id) {
  return fixtures.createReport(user, { targetType: 'post', targetId: postId });
}

async function listOpenCases() {
  return (await callAs(moderator, 'listCases', { queue: 'open' })).items;
}

test('reports of one target form one case', async () => {
  await reportPost();

  await reportPost(await fixtures.createUser());

  expect(await listOpenCases()).toMatchObject([{ text: 'Buy followers', reportCount: 2 }]);
});

test('a repeated report counts once', async () => {
  await reportPost();

  await reportPost();

  expect(await listOpenCases()).toMatchObject([{ reportCount: 1 }]);
});

test('a reported post stays visible', async () => {
  await reportPost();

  expect(await callAs(reporter, 'getPost', { postId: post.id })).toMatchObject({ id: post.id });
});

test('reporting own content is refused', async () => {
  expect(await getRefusalReason(reportPost(author))).toBe('self-report');
});

test('the 61st report in an hour is refused', async () => {
  const report = { targetType: 'post', targetId: 'missing', reason: 'spam' };
  const sendReport = () => getRefusalReason(callAs(reporter, 'createReport', report));
  for (let count = 0; count < 60; count += 1) expect(await sendReport()).toBe('target-not-found');

  expect(await sendReport()).toBe('rate-limited');
});

test('a user can report someone who blocked them', async () => {
  await fixtures.blockUser(author, reporter.id);

  await fixtures.createReport(reporter, { targetType: 'user', targetId: author.id });

  expect(await listOpenCases()).toMatchObject([{ author: { id: author.id } }]);
});

test('a case does not name its reporter', async () => {
  const { id: caseId } = await reportPost();

  const response = await callAs(moderator, 'getCase', { caseId });

  expect(response.reports).toHaveLength(1);
  expect(JSON.stringify(response)).not.toContain(reporter.id);
});

test('a report keeps the text of a comment that is deleted afterwards', async () => {
  const comment = await fixtures.createComment(author, post.id, 'You are worthless');
  const target = { targetType: 'comment', targetId: comment.id, parentId: post.id };
  const { id: caseId } = await fixtures.createReport(reporter, target);

  await fixtures.call(author, 'deleteComment', { postId: post.id, commentId: comment.id });

  expect(await callAs(moderator, 'getCase', { caseId })).toMatchObject({
    text: 'You are worthless',
  });
});

test('the reporter hears that their report was dismissed', async () => {
  const { id: caseId } = await reportPost();

  await fixtures.call(moderator, 'dismissCase', { caseId });

  expect(await fixtures.listDocuments(`users/${reporter.id}/notifications`)).toMatchObject([
    { type: 'report', body: expect.stringContaining('doesn’t break our guidelines') },
  ]);
});

test('a report after a dismissal opens a new case', async () => {
  const firstCase = await reportPost();
  await fixtures.call(moderator, 'dismissCase', { caseId: firstCase.id });

  const secondCase = await reportPost();

  expect(secondCase.id).not.toBe(firstCase.id);
});

test('a moderator cannot decide a case about themselves', async () => {
  const target = { targetType: 'user', targetId: moderator.id };
  const { id: caseId } = await fixtures.createReport(reporter, target);

  expect(await getRefusalReason(callAs(moderator, 'dismissCase', { caseId }))).toBe('own-case');
});

describe('media', () => {
  test('a moderator can download a reported exclusive post', async () => {
    const exclusivePost = await fixtures.createPublishedPost({ author, access: 'exclusive' });
    const { id: caseId } = await reportPost(reporter, exclusivePost.id);

    const { items } = await callAs(moderator, 'getCaseMedia', { caseId });

    expect((await fetch(items[0].link.url)).status).toBe(200);
  });

  test('a moderator gets no link to an exclusive post outside a case', async () => {
    const { mediaKeys } = await fixtures.createPublishedPost({ author, access: 'exclusive' });

    expect(await callAs(moderator, 'signMediaKeys', { keys: mediaKeys })).toEqual({ links: [] });
  });

  test('each access is logged', async () => {
    const { id: caseId } = await reportPost();

    await callAs(moderator, 'getCaseMedia', { caseId });

    expect((await callAs(moderator, 'listAuditLog')).items).toMatchObject([
      { action: 'mediaAccess', caseId, moderator: { id: moderator.id } },
    ]);
  });

  test('access ends when the case is dismissed', async () => {
    const { id: caseId } = await reportPost();
    await fixtures.call(moderator, 'dismissCase', { caseId });

    const request = callAs(moderator, 'getCaseMedia', { caseId });

    expect(await getRefusalReason(request)).toBe('case-closed');
  });

  test('the images of a post can be reviewed after its author deletes it', async () => {
    const { id: caseId } = await reportPost();
    await fixtures.call(author, 'deletePost', { postId: post.id });

    const { items } = await callAs(moderator, 'getCaseMedia', { caseId });

    expect((await fetch(items[0].link.url)).status).toBe(200);
  });

  test('evidence is deleted 90 days after its case closes', async () => {
    const { id: caseId } = await reportPost();
    await fixtures.call(moderator, 'dismissCase', { caseId });
    const evidenceKey = `evidence/${caseId}/0.jpg`;
    expect(backend.mediaStore.listKeys()).toContain(evidenceKey);

    clock.advance(90 * DAY_MS);
    await fixtures.runSchedule('removeExpiredEvidence');

    expect(backend.mediaStore.listKeys()).not.toContain(evidenceKey);
  });
});
