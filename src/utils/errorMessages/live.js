export const liveMessages = {};
