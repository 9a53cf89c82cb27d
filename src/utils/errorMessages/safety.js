export const safetyMessages = {
  'self-block': 'You can’t block yourself.',
  'self-report': 'You can’t report yourself.',
  'target-not-found': 'This is no longer available, so it can’t be reported.',
  'case-not-found': 'This case doesn’t exist.',
  'case-closed': 'This case has already been decided.',
  'own-case': 'Another moderator has to review reports about you.',
  'host-not-live': 'This room has already ended.',
  'sanction-not-found': 'We couldn’t find that decision.',
  'appeal-unavailable': 'This decision has already been appealed or reversed.',
  'appeal-not-pending': 'This appeal has already been decided.',
};
