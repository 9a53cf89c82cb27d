import { describeSanction, GUIDELINES, TARGET_NOUNS } from '../../common/moderation.js';
import { shortenText } from '../../common/shortenText.js';

const MAX_QUOTE_LENGTH = 60;

export function createReportOutcomeNotice(recipientId, { state, targetType }) {
  const subject = `the ${TARGET_NOUNS[targetType]} you reported`;
  return {
    recipientId,
    type: 'report',
    title: 'We reviewed your report',
    body:
      state === 'actioned'
        ? `We found that ${subject} broke our guidelines, and took action. Thank you.`
        : `We found that ${subject} doesn’t break our guidelines. You can still block its author.`,
    target: { route: 'CommunityGuidelines', params: {} },
  };
}

export function createSanctionNotice(sanction) {
  // A body that started with a right-to-left excerpt would be laid out right to left.
  const excerpt = shortenText(sanction.excerpt, MAX_QUOTE_LENGTH);
  const quote = excerpt && `Reported: “${excerpt}” `;
  return createAuthorNotice(
    sanction,
    describeSanction(sanction),
    `${quote}Reason: ${GUIDELINES[sanction.reason].title}. You can appeal this once.`,
  );
}

export function createReversalNotice(sanction) {
  const body = `${describeSanction(sanction)} by mistake. We’re sorry.`;
  return createAuthorNotice(sanction, 'We reversed our decision', body);
}

export function createAppealRejectionNotice(sanction) {
  const body = `We looked again and our decision stands. Reason: ${GUIDELINES[sanction.reason].title}.`;
  return createAuthorNotice(sanction, 'We reviewed your appeal', body);
}

function createAuthorNotice({ userId, type }, title, body) {
  return {
    recipientId: userId,
    type: type === 'suspension' ? 'account' : 'removal',
    title,
    body,
    target: { route: 'AccountStatus', params: {} },
  };
}
