import { z } from 'zod';
import { MAX_CONTACT_HASH_COUNT } from '../../common/contacts.js';
import { emptyInputSchema } from '../core/schemas.js';
import {
  deleteContactHashes,
  getContactDiscovery,
  setContactDiscovery,
} from './contactDiscovery.js';
import { matchContacts } from './matchContacts.js';

const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

export const callables = {
  getContactDiscovery: { input: emptyInputSchema, handler: getContactDiscovery },
  setContactDiscovery: {
    input: z.strictObject({ isEnabled: z.boolean() }),
    rateLimit: { limit: 60, windowSeconds: 3600 },
    handler: setContactDiscovery,
  },
  matchContacts: {
    input: z.strictObject({ hashes: z.array(sha256Schema).max(MAX_CONTACT_HASH_COUNT) }),
    rateLimit: { limit: 15, windowSeconds: 86_400 },
    handler: matchContacts,
  },
};

export const eventHandlers = { accountDeleted: deleteContactHashes };
