export const REPORT_TARGET_TYPES = ['post', 'comment', 'user', 'message'];
export const SANCTION_TYPES = ['removal', 'suspension', 'sessionEnd'];

export const MAX_REPORT_DETAILS_LENGTH = 500;
export const MAX_MODERATOR_NOTE_LENGTH = 500;
export const MAX_APPEAL_LENGTH = 1000;

/** The community guidelines. A report and a sanction each name one of these keys as their `reason`. */
export const GUIDELINES = {
  spam: {
    title: 'Spam or scams',
    rule: 'No fake engagement, bulk messages, phishing or attempts to trick people out of money.',
  },
  harassment: {
    title: 'Bullying or harassment',
    rule: 'No insults, threats or unwanted contact, and no sharing of someone’s private details.',
  },
  hate: {
    title: 'Hate speech',
    rule: 'No attacks on people for their race, religion, gender, sexuality, disability or origin.',
  },
  violence: {
    title: 'Violence or self-harm',
    rule: 'No graphic violence, and nothing that encourages people to hurt themselves or others.',
  },
  sexual: {
    title: 'Nudity or sexual content',
    rule: 'No sexually explicit content, whether the post is free or exclusive.',
  },
  childSafety: {
    title: 'Child safety',
    rule: 'Fondly is for people 18 and older. Nothing may sexualise or endanger a child.',
  },
  impersonation: {
    title: 'Impersonation or stolen work',
    rule: 'Be yourself, and only post what you made or have permission to share.',
  },
  illegal: {
    title: 'Other illegal activity',
    rule: 'No selling of banned goods, and nothing else that breaks the law.',
  },
};

export const TARGET_NOUNS = {
  post: 'post',
  comment: 'comment',
  user: 'profile',
  message: 'chat message',
};

/** Returns a sanction's headline, as its recipient reads it. */
export function describeSanction({ type, targetType }) {
  if (type === 'suspension') return 'Your account was suspended';
  if (type === 'sessionEnd') return 'Your live room was ended';
  if (targetType === 'user') return 'Your profile name, photo and bio were removed';
  return `Your ${TARGET_NOUNS[targetType]} was removed`;
}
