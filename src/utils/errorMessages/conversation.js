export const conversationMessages = {
  'comments-locked': 'Comments on this post are for subscribers.',
  'comments-disabled': 'Comments are turned off for this post.',
  'comment-not-deletable': 'You can delete only your own comments and those on your posts.',
  'queue-full': 'Too much is waiting to be sent. Get back online first.',
};
