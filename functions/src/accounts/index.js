import { emptyInputSchema } from '../core/schemas.js';
import { deleteAccount, purgeAccount } from './deletionService.js';
import { getDeletionSummary } from './deletionSummary.js';

export const callables = {
  getDeletionSummary: {
    allowsSuspended: true,
    input: emptyInputSchema,
    handler: getDeletionSummary,
  },
  deleteAccount: { allowsSuspended: true, input: emptyInputSchema, handler: deleteAccount },
};

export const eventHandlers = { accountDeleted: purgeAccount };
