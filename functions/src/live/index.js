import { z } from 'zod';
import { MAX_LOVES_PER_SECOND, MAX_SESSION_TITLE_LENGTH } from '../../common/liveSessions.js';
import { createTextSchema, emptyInputSchema, idSchema, requestIdSchema } from '../core/schemas.js';
import { endOwnSession } from './endSession.js';
import { eraseSessionData } from './eraseSessionData.js';
import { HOST_ACTIONS, moderateMember, setSessionChatMuted } from './hostControls.js';
import { syncLiveFollows, syncNewFollow } from './liveFollows.js';
import { sendLiveLoves } from './liveLoves.js';
import { joinSession, leaveSession } from './membership.js';
import { checkPresence, schedulePresenceChecks } from './presence.js';
import { connectToRelay } from './relayResources.js';
import { processScheduledSessions, sendReminders, setSessionReminder } from './reminders.js';
import { recountSession } from './sessionCounts.js';
import { getLiveCapabilities, getSession } from './sessionDetails.js';
import {
  handleAccountDeleted,
  handleSessionEnded,
  handleSessionStarted,
  handleUserBlocked,
  handleUserSuspended,
} from './sessionEvents.js';
import { listLiveSessions } from './sessionListing.js';
import { acceptInvitation, becomeListener, setPublication } from './speakerControls.js';
import { createSession, startSession } from './startSession.js';

const MAX_SDP_LENGTH = 20_000;
const CONNECTION_RATE_LIMIT = { limit: 120, windowSeconds: 60 };

const createSessionInput = (fields) => z.strictObject({ sessionId: idSchema, ...fields });

export const callables = {
  getLiveCapabilities: { input: emptyInputSchema, handler: getLiveCapabilities },
  listLiveSessions: {
    input: z.strictObject({ hostId: idSchema.nullish(), includesScheduled: z.boolean().nullish() }),
    handler: listLiveSessions,
  },
  getSession: { input: createSessionInput(), handler: getSession },
  createSession: {
    input: z.strictObject({
      requestId: requestIdSchema,
      type: z.enum(['video', 'audio']),
      title: createTextSchema(MAX_SESSION_TITLE_LENGTH),
      access: z.enum(['free', 'exclusive']),
      scheduledAt: z.int().positive().nullish(),
    }),
    rateLimit: { limit: 20, windowSeconds: 3600 },
    handler: createSession,
  },
  startSession: { input: createSessionInput(), handler: startSession },
  endSession: { input: createSessionInput(), handler: endOwnSession },
  setSessionReminder: {
    input: createSessionInput({ isEnabled: z.boolean() }),
    handler: setSessionReminder,
  },
  joinSession: {
    input: createSessionInput({ joinId: requestIdSchema }),
    rateLimit: CONNECTION_RATE_LIMIT,
    handler: joinSession,
  },
  leaveSession: { input: createSessionInput({ joinId: requestIdSchema }), handler: leaveSession },
  moderateMember: {
    input: createSessionInput({ userId: idSchema, action: z.enum(HOST_ACTIONS) }),
    handler: moderateMember,
  },
  setSessionChatMuted: {
    input: createSessionInput({ isChatMuted: z.boolean() }),
    handler: setSessionChatMuted,
  },
  acceptInvitation: { input: createSessionInput(), handler: acceptInvitation },
  becomeListener: { input: createSessionInput(), handler: becomeListener },
  setPublication: {
    input: createSessionInput({
      publicationId: requestIdSchema,
      isMuted: z.boolean(),
      isCameraPaused: z.boolean(),
    }),
    rateLimit: CONNECTION_RATE_LIMIT,
    handler: setPublication,
  },
  connectToRelay: {
    input: createSessionInput({ publisherId: idSchema, offerSdp: z.string().max(MAX_SDP_LENGTH) }),
    rateLimit: CONNECTION_RATE_LIMIT,
    handler: connectToRelay,
  },
  sendLiveLoves: {
    input: createSessionInput({
      requestId: requestIdSchema,
      count: z.int().min(1).max(MAX_LOVES_PER_SECOND),
    }),
    handler: sendLiveLoves,
  },
};

export const eventHandlers = {
  sessionStarted: handleSessionStarted,
  sessionEnded: handleSessionEnded,
  userFollowed: syncNewFollow,
  userBlocked: handleUserBlocked,
  userSuspended: handleUserSuspended,
  accountDeleted: handleAccountDeleted,
};

export const tasks = {
  recountSession: { handler: recountSession },
  checkPresence: { handler: checkPresence },
  sendSessionReminders: { handler: sendReminders },
  syncLiveFollows: { handler: syncLiveFollows },
  eraseSessionData: { handler: eraseSessionData },
};

export const schedules = {
  checkLiveSessions: { schedule: 'every 1 minutes', handler: schedulePresenceChecks },
  processScheduledSessions: { schedule: 'every 1 minutes', handler: processScheduledSessions },
};
