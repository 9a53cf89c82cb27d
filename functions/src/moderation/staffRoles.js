import { normalizeHandle } from '../../common/handle.js';
import { getRecord } from '../core/records.js';
import { getHandleRef } from '../profiles/profileSetupService.js';
import { addAuditEntry } from './auditLog.js';

/** Grants or revokes the `moderator` claim of the user with `handle`, and logs the change. */
export async function setModeratorRole(context, { handle, isGranted }) {
  const { db, auth } = context;
  const handleRecord = await getRecord(getHandleRef(db, normalizeHandle(handle)));
  if (!handleRecord) throw new Error(`no user has handle "${handle}"`);
  const { userId } = handleRecord;

  await auth.setCustomUserClaims(userId, isGranted ? { role: 'moderator' } : null);
  const batch = db.batch();
  addAuditEntry(context, batch, {
    action: isGranted ? 'roleGrant' : 'roleRevocation',
    moderatorId: null,
    userId,
  });
  await batch.commit();
}
