import { callFunction } from './callFunction';

const bindCallable = (name) => (input) => callFunction(name, input);

export const getLiveCapabilities = () => callFunction('getLiveCapabilities');
export const getSession = bindCallable('getSession');
export const createSession = bindCallable('createSession');
export const startSession = bindCallable('startSession');
export const endSession = bindCallable('endSession');
export const setSessionReminder = bindCallable('setSessionReminder');
export const joinSession = bindCallable('joinSession');
export const leaveSession = bindCallable('leaveSession');
export const moderateMember = bindCallable('moderateMember');
export const setSessionChatMuted = bindCallable('setSessionChatMuted');
export const acceptInvitation = bindCallable('acceptInvitation');
export const becomeListener = bindCallable('becomeListener');
export const setPublication = bindCallable('setPublication');
export const connectToRelay = bindCallable('connectToRelay');
export const sendLiveLoves = bindCallable('sendLiveLoves');
