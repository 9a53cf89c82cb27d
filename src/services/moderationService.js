import { getIdTokenResult } from 'firebase/auth';
import { getAdapters } from '../adapters/registry';
import { AppError } from '../utils/AppError';
import { callFunction } from './callFunction';

export const createReport = (report) => callFunction('createReport', report);
export const listOwnSanctions = (cursor) => callFunction('listOwnSanctions', { cursor });
export const appealSanction = (appeal) => callFunction('appealSanction', appeal);

export const listCases = (queue, cursor) => callFunction('listCases', { queue, cursor });
export const getCase = (caseId) => callFunction('getCase', { caseId });
export const getCaseMedia = (caseId) => callFunction('getCaseMedia', { caseId });
export const dismissCase = (caseId) => callFunction('dismissCase', { caseId });
export const applySanction = (sanction) => callFunction('applySanction', sanction);
export const reverseSanction = (sanctionId) => callFunction('reverseSanction', { sanctionId });
export const rejectAppeal = (sanctionId) => callFunction('rejectAppeal', { sanctionId });
export const listAuditLog = (cursor) => callFunction('listAuditLog', { cursor });

/** Refreshes the ID token, so that a role granted or revoked since sign-in is seen. */
export async function fetchIsModerator() {
  try {
    const { claims } = await getIdTokenResult(getAdapters().firebase.auth.currentUser, true);
    return claims.role === 'moderator';
  } catch (error) {
    throw new AppError('unreachable', `getIdTokenResult failed: ${error.code}`);
  }
}
