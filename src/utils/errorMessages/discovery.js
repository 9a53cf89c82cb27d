export const discoveryMessages = {
  'user-not-found': 'This account isn’t available.',
  'own-profile': 'You can’t follow yourself.',
  'feed-expired': 'This feed is out of date. Pull down to refresh it.',
};
