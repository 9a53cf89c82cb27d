import { z } from 'zod';
import {
  GUIDELINES,
  MAX_APPEAL_LENGTH,
  MAX_MODERATOR_NOTE_LENGTH,
  MAX_REPORT_DETAILS_LENGTH,
  REPORT_TARGET_TYPES,
  SANCTION_TYPES,
} from '../../common/moderation.js';
import { cursorSchema } from '../core/pagination.js';
import { createTextSchema, idSchema } from '../core/schemas.js';
import { appealSanction, listOwnSanctions, rejectAppeal } from './appealService.js';
import { listAuditLog } from './auditLog.js';
import { dismissCase, getCase, listCases } from './caseService.js';
import { copyEvidence, getCaseMedia, removeExpiredEvidence } from './evidenceService.js';
import { createReport, notifyReporters } from './reportService.js';
import { applySanction, enforceSanction, reverseSanction } from './sanctionService.js';

const reasonSchema = z.enum(Object.keys(GUIDELINES));
const noteSchema = createTextSchema(MAX_MODERATOR_NOTE_LENGTH, { minLength: 0 }).nullish();

const reportSchema = z
  .strictObject({
    targetType: z.enum(REPORT_TARGET_TYPES),
    targetId: idSchema,
    parentId: idSchema.nullish(),
    reason: reasonSchema,
    details: createTextSchema(MAX_REPORT_DETAILS_LENGTH, { minLength: 0 }).nullish(),
  })
  .refine(({ targetType, parentId }) => parentId || ['post', 'user'].includes(targetType), {
    error: 'parentId is required when targetType is comment or message',
  });

function defineStaffCallable(shape, handler) {
  return { audience: 'moderator', input: z.strictObject(shape), handler };
}

export const callables = {
  createReport: {
    input: reportSchema,
    rateLimit: { limit: 60, windowSeconds: 3600 },
    handler: createReport,
  },
  listOwnSanctions: {
    allowsSuspended: true,
    input: z.strictObject({ cursor: cursorSchema }),
    handler: listOwnSanctions,
  },
  appealSanction: {
    allowsSuspended: true,
    input: z.strictObject({ sanctionId: idSchema, text: createTextSchema(MAX_APPEAL_LENGTH) }),
    handler: appealSanction,
  },
  listCases: defineStaffCallable(
    { queue: z.enum(['open', 'appealed', 'closed']), cursor: cursorSchema },
    listCases,
  ),
  getCase: defineStaffCallable({ caseId: idSchema }, getCase),
  getCaseMedia: defineStaffCallable({ caseId: idSchema }, getCaseMedia),
  dismissCase: defineStaffCallable({ caseId: idSchema }, dismissCase),
  applySanction: defineStaffCallable(
    { caseId: idSchema, type: z.enum(SANCTION_TYPES), reason: reasonSchema, note: noteSchema },
    applySanction,
  ),
  reverseSanction: defineStaffCallable({ sanctionId: idSchema }, reverseSanction),
  rejectAppeal: defineStaffCallable({ sanctionId: idSchema }, rejectAppeal),
  listAuditLog: defineStaffCallable({ cursor: cursorSchema }, listAuditLog),
};

export const eventHandlers = {
  caseOpened: copyEvidence,
  caseClosed: notifyReporters,
  sanctionApplied: enforceSanction,
};

export const schedules = {
  removeExpiredEvidence: { schedule: 'every 1 hours', handler: removeExpiredEvidence },
};
