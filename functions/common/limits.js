// Text limits count UTF-16 code units (`text.length`), as `size()` does in firestore.rules.
export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 30;
export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MAX_BIO_LENGTH = 300;
export const MAX_CAPTION_LENGTH = 2200;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_CHAT_MESSAGE_LENGTH = 200;
export const MAX_HASHTAG_LENGTH = 100;

export const MAX_INTEREST_COUNT = 10;
export const MAX_HASHTAG_COUNT = 30;
export const MAX_AVATAR_BYTES = 15 * 1024 * 1024;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_RESEND_COOLDOWN_SECONDS = 30;

export const PAGE_SIZE = 20;
export const SIGNED_URL_TTL_SECONDS = 600;
export const MAX_SIGNED_KEY_COUNT = 60;
