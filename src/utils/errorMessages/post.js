export const postMessages = {};
