import { createAccountStore } from './createAccountStore';

const MAX_RECENT_SEARCH_COUNT = 10;

export const useRecentSearchStore = createAccountStore('recentSearches', { texts: [] });

export function addRecentSearch(text) {
  useRecentSearchStore.setState(({ texts }) => {
    const otherTexts = texts.filter((other) => other.toLowerCase() !== text.toLowerCase());
    return { texts: [text, ...otherTexts].slice(0, MAX_RECENT_SEARCH_COUNT) };
  });
}

export function removeRecentSearch(text) {
  useRecentSearchStore.setState(({ texts }) => ({
    texts: texts.filter((other) => other !== text),
  }));
}

export function clearRecentSearches() {
  useRecentSearchStore.setState({ texts: [] });
}
