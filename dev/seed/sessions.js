import { HOUR_MS } from '../../functions/common/time.js';

const SCHEDULED_SESSIONS = [
  { handle: 'maya', type: 'video', title: 'Packing for a three-day ridge walk', hoursAhead: 3 },
  { handle: 'astro_ines', type: 'audio', title: 'Ask an astrophysicist anything', hoursAhead: 26 },
];

/** Seeds only scheduled sessions, because a live one needs a host's camera or microphone. */
export async function seedSessions({ fixtures, users, setHoursAgo }) {
  setHoursAgo(1);
  const currentHour = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
  for (const { handle, hoursAhead, ...details } of SCHEDULED_SESSIONS) {
    const scheduledAt = currentHour + hoursAhead * HOUR_MS;
    await fixtures.scheduleSession({ ...details, host: users[handle], scheduledAt });
  }
}
