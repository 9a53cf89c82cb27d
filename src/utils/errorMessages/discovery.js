export const discoveryMessages = {};
