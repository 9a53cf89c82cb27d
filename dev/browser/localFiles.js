export const localFiles = {};
