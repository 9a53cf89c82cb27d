import { STORY_LIFETIME_MS } from '../../functions/common/postKinds';
import { createAccountStore } from './createAccountStore';

/** `seenUntil` maps an author's id to the `publishedAt` of their newest story that was opened. */
export const useSeenStoryStore = createAccountStore('seenStories', { seenUntil: {} });

export function markStorySeen({ author, publishedAt }) {
  const { seenUntil } = useSeenStoryStore.getState();
  if (seenUntil[author.id] >= publishedAt) return;
  const unexpiredEntries = Object.entries(seenUntil).filter(
    ([, timestamp]) => timestamp > publishedAt - STORY_LIFETIME_MS,
  );
  useSeenStoryStore.setState({
    seenUntil: { ...Object.fromEntries(unexpiredEntries), [author.id]: publishedAt },
  });
}
