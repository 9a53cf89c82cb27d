import * as accounts from './accounts/index.js';
import * as auth from './auth/index.js';
import * as billing from './billing/index.js';
import * as blocks from './blocks/index.js';
import * as comments from './comments/index.js';
import * as counts from './counts/index.js';
import * as earnings from './earnings/index.js';
import { createEventSweepSchedule } from './events/dispatchEvent.js';
import * as explore from './explore/index.js';
import * as feeds from './feeds/index.js';
import * as follows from './follows/index.js';
import * as friends from './friends/index.js';
import * as live from './live/index.js';
import * as loves from './loves/index.js';
import * as media from './media/index.js';
import * as moderation from './moderation/index.js';
import * as notifications from './notifications/index.js';
import * as posts from './posts/index.js';
import * as profiles from './profiles/index.js';
import * as publishing from './publishing/index.js';
import * as stories from './stories/index.js';

const areas = [
  accounts,
  auth,
  billing,
  blocks,
  comments,
  counts,
  earnings,
  explore,
  feeds,
  follows,
  friends,
  live,
  loves,
  media,
  moderation,
  notifications,
  posts,
  profiles,
  publishing,
  stories,
];

function mergeDefinitions(kind) {
  return Object.assign({}, ...areas.map((area) => area[kind]));
}

const eventHandlers = areas.flatMap((area) => Object.entries(area.eventHandlers ?? {}));

/**
 * Everything the backend runs. An area's index.js exports any of:
 * - `callables`: `{ name: { input, audience?, allowsSuspended?, rateLimit?, handler(context, caller, input) } }`
 * - `eventHandlers`: `{ eventName: handler(context, payload, { eventId, createdAt }) }`
 * - `tasks`: `{ name: { queue?, handler(context, payload, { retryCount }) } }`
 * - `updateTriggers`: `{ name: { document, handler(context, { before, after }) } }`
 * - `schedules`: `{ name: { schedule, handler(context) } }`
 * - `webhooks`: `{ name: { handler(context, request, response) } }`
 *
 * Event handlers, tasks and triggers run at least once and in any order, so each is idempotent.
 */
export const registry = {
  callables: mergeDefinitions('callables'),
  eventHandlers,
  tasks: mergeDefinitions('tasks'),
  updateTriggers: mergeDefinitions('updateTriggers'),
  schedules: {
    ...mergeDefinitions('schedules'),
    sweepEvents: createEventSweepSchedule(eventHandlers),
  },
  webhooks: mergeDefinitions('webhooks'),
};
