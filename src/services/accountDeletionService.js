import { callFunction } from './callFunction';

export const getDeletionSummary = () => callFunction('getDeletionSummary');
export const deleteAccount = () => callFunction('deleteAccount');
