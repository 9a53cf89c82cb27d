import { useMutation, useQuery } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import {
  getSignInChannels,
  requestSignInCode,
  signInWithCode,
  signOutUser,
} from '../../services/authService';

/** Offers phone sign-in unless the server says that it has no SMS gateway. */
export function useIsPhoneSignInAvailable() {
  const { data } = useQuery({ queryKey: ['signInChannels'], queryFn: getSignInChannels });
  return data?.channels.includes('phone') ?? true;
}

export function useRequestSignInCode() {
  return useMutation({
    mutationFn: (input) => requestSignInCode({ ...input, country: getLocales()[0].regionCode }),
    meta: { showsErrorInline: true },
  });
}

export function useSignInWithCode() {
  return useMutation({ mutationFn: signInWithCode, meta: { showsErrorInline: true } });
}

export function useCancelSignUp() {
  return useMutation({ mutationFn: signOutUser });
}
