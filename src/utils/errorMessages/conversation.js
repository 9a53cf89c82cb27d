export const conversationMessages = {};
