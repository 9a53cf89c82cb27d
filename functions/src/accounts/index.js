export const callables = {};
