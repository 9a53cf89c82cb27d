export const safetyMessages = {};
