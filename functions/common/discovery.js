export const PROFILE_TABS = ['free', 'exclusive', 'audio'];
export const VIEW_SOURCES = ['following', 'forYou', 'explore', 'profile'];

export const MAX_VIEW_BATCH_SIZE = 50;
export const MAX_SEARCH_TEXT_LENGTH = 120;
/** A topic's posts are counted up to this number, so that a count costs one read. */
export const MAX_TOPIC_POST_COUNT = 1000;
