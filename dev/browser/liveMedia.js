export const liveMedia = {};
