import { randomUUID } from 'node:crypto';
import { POST_DETAILS } from './accountScenario.js';

const ALLOWED = 'allowed';
const POST_HIDDEN = 'post-not-found';
const USER_HIDDEN = 'user-not-found';
const SESSION_HIDDEN = 'session-not-found';

/** A row holds a valid input that aims at the owner's data, and each caller's expected outcome. */
function createRow(input = {}, stranger = ALLOWED, blocked = stranger) {
  return { input, stranger, blocked, signedOut: 'signed-out', suspended: 'account-suspended' };
}

function createPublicRow(input, outcome = ALLOWED) {
  return { ...createRow(input, outcome), signedOut: outcome, suspended: outcome };
}

function createSuspensionExemptRow(input, outcome = ALLOWED) {
  return { ...createRow(input, outcome), suspended: outcome };
}

function createStaffRow(input) {
  return createRow(input, 'staff-only');
}

/** Returns one row per callable. Rows run in order, so those that end the caller's access are last. */
export function createCallableTable(scenario) {
  const { owner, post, comment, upload, session, scheduledSession, caseId, sanctionId } = scenario;
  const userId = owner.id;
  const postId = post.id;
  const sessionId = session.id;
  const requestId = randomUUID();
  const destination = { channel: 'email', destination: 'someone@example.com' };
  const files = [{ mediaType: 'image', sizeBytes: 1000 }];
  const createSessionRow = (fields, stranger) =>
    createRow({ sessionId, ...fields }, stranger, SESSION_HIDDEN);

  return {
    getSignInChannels: createPublicRow(),
    verifySignInCode: createPublicRow({ ...destination, code: '000000' }, 'code-expired'),
    requestSignInCode: createPublicRow(destination),
    checkHandle: createRow({ handle: 'unused' }),
    createProfile: createRow({
      handle: 'unused',
      displayName: 'Unused',
      interests: [],
      isAdult: true,
      hasAcceptedTerms: true,
    }),
    setAvatar: createRow({ avatarBase64: 'AAAA' }, 'avatar-unreadable'),
    removeAvatar: createRow(),

    getProfile: createRow({ userId }, ALLOWED, USER_HIDDEN),
    listProfilePosts: createRow({ userId, tab: 'free' }, ALLOWED, USER_HIDDEN),
    followUser: createRow({ userId }, ALLOWED, USER_HIDDEN),
    listFollows: createRow({ userId, relation: 'followers' }, ALLOWED, USER_HIDDEN),
    unfollowUser: createRow({ userId }),
    getFeed: createRow({ feed: 'forYou' }),
    getExplore: createRow(),
    searchContent: createRow({ text: owner.handle.slice(0, 4) }),
    listHashtagPosts: createRow({ tag: 'travel' }),
    recordViews: createRow({ views: [{ postId, source: 'forYou' }] }),
    getReachReport: createRow({ postId }, 'not-author', POST_HIDDEN),
    getContactDiscovery: createRow(),
    setContactDiscovery: createRow({ isEnabled: true }),
    matchContacts: createRow({ hashes: [] }),

    getPost: createRow({ postId }, ALLOWED, POST_HIDDEN),
    signMediaKeys: createRow({ keys: post.mediaKeys }),
    listShortVideos: createRow(),
    listSavedPosts: createRow(),
    getStoryBar: createRow(),
    listStories: createRow({ userId }),
    updatePost: createRow({ postId, caption: 'Changed' }, POST_HIDDEN),
    deletePost: createRow({ postId }, POST_HIDDEN),
    startUpload: createRow({ ...upload, kind: 'image', details: POST_DETAILS, files }, POST_HIDDEN),
    signUploadParts: createRow({ ...upload, fileIndex: 0, partNumbers: [1] }, POST_HIDDEN),
    completeUpload: createRow(upload, POST_HIDDEN),
    cancelPost: createRow({ postId: upload.postId }, POST_HIDDEN),
    updateScheduledPost: createRow({ postId: upload.postId, details: POST_DETAILS }, POST_HIDDEN),

    createComment: createRow({ postId, requestId, text: 'Hello' }, ALLOWED, POST_HIDDEN),
    listComments: createRow({ postId }, ALLOWED, POST_HIDDEN),
    deleteComment: createRow({ postId, commentId: comment.id }, 'comment-not-deletable'),
    listNotifications: createRow(),
    registerPushDevice: createRow({ token: 'device-token', platform: 'ios' }),
    unregisterPushDevice: createSuspensionExemptRow({ token: 'device-token' }),

    lovePost: createRow({ postId }, ALLOWED, POST_HIDDEN),
    getSubscriptionOffer: createRow({ creatorId: userId }, ALLOWED, 'subscription-unavailable'),
    createPurchaseIntent: createRow(
      {
        kind: 'subscription',
        creatorId: userId,
        priceCents: 499,
        ownedProductIds: [],
        unfinishedIntentIds: [],
      },
      ALLOWED,
      'subscription-unavailable',
    ),
    verifyPurchase: createSuspensionExemptRow(scenario.purchase, 'purchase-other-account'),
    listSubscriptions: createRow(),
    listPurchases: createRow(),
    listSentLoves: createRow(),
    getSpending: createRow({ utcOffsetMinutes: 0 }),
    setSubscriptionPrice: createRow({ priceCents: 499 }),
    getDashboard: createRow(),
    listSubscribers: createRow(),
    listStatement: createRow(),
    exportStatement: createRow(),
    listPayouts: createRow(),
    requestPayout: createRow(
      {
        requestId,
        destination: { method: 'paypal', holderName: 'Sam', account: 'sam@example.com' },
      },
      'below-minimum-payout',
    ),
    listOpenPayouts: createStaffRow(),
    reviewPayout: createStaffRow({ payoutId: scenario.payout.id, state: 'paid' }),

    getLiveCapabilities: createRow(),
    listLiveSessions: createRow({ includesScheduled: true }),
    getSession: createSessionRow(),
    acceptInvitation: createSessionRow({}, 'not-in-session'),
    becomeListener: createSessionRow({}, 'not-in-session'),
    setPublication: createSessionRow(
      { publicationId: requestId, isMuted: false, isCameraPaused: false },
      'not-in-session',
    ),
    connectToRelay: createSessionRow({ publisherId: userId, offerSdp: '' }, 'not-in-session'),
    sendLiveLoves: createSessionRow({ requestId, count: 1 }, 'not-in-session'),
    joinSession: createSessionRow({ joinId: requestId }),
    leaveSession: createRow({ sessionId, joinId: requestId }),
    moderateMember: createSessionRow({ userId: scenario.peer.id, action: 'block' }, 'host-only'),
    setSessionChatMuted: createSessionRow({ isChatMuted: true }, 'host-only'),
    endSession: createSessionRow({}, 'host-only'),
    startSession: createSessionRow({ sessionId: scheduledSession.id }, 'host-only'),
    setSessionReminder: createSessionRow({ sessionId: scheduledSession.id, isEnabled: true }),
    createSession: createRow({ requestId, type: 'audio', title: 'Hello', access: 'free' }),

    createReport: createRow(
      { targetType: 'post', targetId: postId, reason: 'spam' },
      ALLOWED,
      POST_HIDDEN,
    ),
    listOwnSanctions: createSuspensionExemptRow(),
    appealSanction: createSuspensionExemptRow({ sanctionId, text: 'Please' }, 'sanction-not-found'),
    listCases: createStaffRow({ queue: 'open' }),
    getCase: createStaffRow({ caseId }),
    getCaseMedia: createStaffRow({ caseId }),
    dismissCase: createStaffRow({ caseId }),
    applySanction: createStaffRow({ caseId, type: 'suspension', reason: 'spam' }),
    reverseSanction: createStaffRow({ sanctionId }),
    rejectAppeal: createStaffRow({ sanctionId }),
    listAuditLog: createStaffRow(),
    listBlockedUsers: createRow(),
    getBlockImpact: createRow({ userId }),
    unblockUser: createRow({ userId }),
    blockUser: createRow({ userId }),
    getDeletionSummary: createSuspensionExemptRow(),
    deleteAccount: createSuspensionExemptRow(),
  };
}
