import { emptyInputSchema } from '../core/schemas.js';
import { deleteAccount, purgeAccount } from './deletionService.js';

export const callables = {
  deleteAccount: { allowsSuspended: true, input: emptyInputSchema, handler: deleteAccount },
};

export const eventHandlers = { accountDeleted: purgeAccount };
