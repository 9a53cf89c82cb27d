import { create } from 'zustand';

/** Holds the id of the session that the user is hosting on this device. */
export const useHostedSessionStore = create(() => ({ sessionId: null }));
