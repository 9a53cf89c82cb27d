export const earningsMessages = {};
