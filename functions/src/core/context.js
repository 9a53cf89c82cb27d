import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createEventOutbox } from '../events/eventOutbox.js';

/** Returns the first argument of every service function: `db`, `auth`, `events` and the adapters. */
export function createContext(app, adapters) {
  const db = getFirestore(app);
  return {
    db,
    auth: getAuth(app),
    events: createEventOutbox(db.collection('events'), adapters.clock),
    ...adapters,
  };
}
