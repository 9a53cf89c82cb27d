import { z } from 'zod';
import { PROFILE_TABS } from '../../common/discovery.js';
import { INTERESTS } from '../../common/interests.js';
import {
  MAX_AVATAR_BYTES,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_INTEREST_COUNT,
} from '../../common/limits.js';
import { cursorSchema } from '../core/pagination.js';
import { createTextSchema, emptyInputSchema, idSchema } from '../core/schemas.js';
import { removeAvatar, setAvatar } from './avatarService.js';
import { propagateProfileChange, refreshAuthorSummaries } from './profileChanges.js';
import { getProfile, listProfilePosts } from './profileService.js';
import { checkHandle, createProfile } from './profileSetupService.js';

const typedHandleSchema = z.string().max(100);
const avatarBase64Schema = z.string().max(Math.ceil(MAX_AVATAR_BYTES / 3) * 4);

export const callables = {
  checkHandle: {
    audience: 'signedIn',
    input: z.strictObject({ handle: typedHandleSchema }),
    handler: checkHandle,
  },
  createProfile: {
    audience: 'signedIn',
    input: z.strictObject({
      handle: typedHandleSchema,
      displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH),
      interests: z.array(z.enum(INTERESTS)).max(MAX_INTEREST_COUNT),
      avatarBase64: avatarBase64Schema.nullish(),
      isAdult: z.literal(true),
      hasAcceptedTerms: z.literal(true),
    }),
    rateLimit: { limit: 30, windowSeconds: 3600 },
    handler: createProfile,
  },
  setAvatar: {
    input: z.strictObject({ avatarBase64: avatarBase64Schema }),
    rateLimit: { limit: 30, windowSeconds: 3600 },
    handler: setAvatar,
  },
  removeAvatar: { input: emptyInputSchema, handler: removeAvatar },
  getProfile: {
    input: z.union([
      z.strictObject({ userId: idSchema }),
      z.strictObject({ handle: typedHandleSchema }),
    ]),
    handler: getProfile,
  },
  listProfilePosts: {
    input: z.strictObject({ userId: idSchema, tab: z.enum(PROFILE_TABS), cursor: cursorSchema }),
    handler: listProfilePosts,
  },
};

export const updateTriggers = {
  propagateProfileChange: { document: 'users/{userId}', handler: propagateProfileChange },
};

export const tasks = {
  refreshAuthorSummaries: { handler: refreshAuthorSummaries },
};
