import { isDraftEmpty, useDraftStore } from '../../stores/draftStore';

/** Counts the drafts and uploads that sign-out would lose. A post in processing is safe on the server. */
export function useUnsentPostCount() {
  return useDraftStore(
    ({ drafts }) =>
      drafts.filter((draft) => !isDraftEmpty(draft) && draft.upload?.phase !== 'processing').length,
  );
}
