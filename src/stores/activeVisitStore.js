import { create } from 'zustand';

/** Holds the `joinId` of the newest session screen. One lower in the stack leaves its session. */
export const useActiveVisitStore = create(() => ({ joinId: null }));
