import { callFunction } from './callFunction';

export const getBlockImpact = (userId) => callFunction('getBlockImpact', { userId });
export const blockUser = (userId) => callFunction('blockUser', { userId });
export const unblockUser = (userId) => callFunction('unblockUser', { userId });
export const listBlockedUsers = (cursor) => callFunction('listBlockedUsers', { cursor });
