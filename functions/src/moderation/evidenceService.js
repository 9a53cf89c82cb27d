import { extname } from 'node:path';
import { getRecord, queryRecords } from '../core/records.js';
import { createMediaLink } from '../media/mediaLink.js';
import { canAccessPost } from '../posts/canAccessPost.js';
import { addAuditEntry } from './auditLog.js';
import { createCaseClosedRefusal, getCaseRef, toReviewableCase } from './caseRecords.js';

const EXPIRY_BATCH_SIZE = 200;

/** Copies a reported target's images, so that they can be reviewed after the author deletes them. */
export async function copyEvidence({ db, objectStorage }, { caseId }) {
  const caseRef = getCaseRef(db, caseId);
  const { snapshot } = await getRecord(caseRef);
  const evidenceKeys = [];

  for (const [index, sourceKey] of snapshot.imageKeys.entries()) {
    const response = await fetch(await objectStorage.signUrl(sourceKey));
    // The author deleted the file before this handler ran.
    if (response.status === 404) continue;
    if (!response.ok) {
      throw new Error(`storage GET of key ${sourceKey} failed with status ${response.status}`);
    }
    const key = `evidence/${caseId}/${index}${extname(sourceKey)}`;
    const body = Buffer.from(await response.arrayBuffer());
    await objectStorage.put(key, body, response.headers.get('content-type'));
    evidenceKeys.push(key);
  }
  if (evidenceKeys.length > 0) await caseRef.update({ evidenceKeys });
}

/** Logs the access, then signs the reported post's media, or the evidence when there is no post. */
export async function getCaseMedia(context, caller, { caseId }) {
  const { db } = context;
  const moderationCase = toReviewableCase(caller, await getCaseRef(db, caseId).get());
  if (moderationCase.state === 'dismissed') throw createCaseClosedRefusal(moderationCase);

  const batch = db.batch();
  addAuditEntry(context, batch, {
    action: 'mediaAccess',
    moderatorId: caller.id,
    userId: moderationCase.authorId,
    caseId,
  });
  await batch.commit();

  const media =
    (await getReportedPostMedia(context, caller, moderationCase)) ??
    moderationCase.evidenceKeys.map((fullKey) => ({ type: 'image', fullKey }));
  const items = media.map(async ({ type, fullKey, altText = null }) => ({
    type,
    altText,
    link: await createMediaLink(context, fullKey),
  }));
  return { items: await Promise.all(items) };
}

export async function removeExpiredEvidence({ db, clock, objectStorage }) {
  const expiredCases = await queryRecords(
    db
      .collection('moderationCases')
      .where('evidenceExpiresAt', '<=', new Date(clock.now()))
      .limit(EXPIRY_BATCH_SIZE),
  );
  for (const { id, evidenceKeys } of expiredCases) {
    await Promise.all(evidenceKeys.map((key) => objectStorage.remove(key)));
    await getCaseRef(db, id).update({ evidenceKeys: [], evidenceExpiresAt: null });
  }
}

async function getReportedPostMedia({ db, clock }, caller, { targetType, targetPath }) {
  const post = targetType === 'post' && (await getRecord(db.doc(targetPath)));
  if (!post) return null;
  const accessLevel = canAccessPost({ post, caller, now: clock.now(), isUnderReview: true });
  return accessLevel === 'full' ? post.media : null;
}
