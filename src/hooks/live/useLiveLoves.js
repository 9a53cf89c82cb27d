import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';
import { listenToLoveBatches } from '../../services/roomService';
import { createLiveLoveSender } from '../../stores/liveLoveSender';
import { showErrorToast } from '../../stores/overlayStore';
import { getCurrentTime } from '../time';
import { useAccount, useUserId } from '../useAccount';
import { useAvailableCredits } from '../useWallet';
import { useRoomQuery } from './useRoom';

/** Returns the number of accepted taps and the tap handler. Without credits a tap opens the Love Store. */
export function useSendLiveLove(sessionId) {
  const navigation = useNavigation();
  const walletCredits = useAvailableCredits();
  // While batches are in flight the wallet lags, so the balance is counted down locally.
  const [localCredits, setLocalCredits] = useState(null);
  const [tapCount, setTapCount] = useState(0);
  const [sender] = useState(() =>
    createLiveLoveSender({
      sessionId,
      onIdle: () => setLocalCredits(null),
      onError: showErrorToast,
    }),
  );
  useEffect(() => sender.discardUnsentLoves, [sender]);
  const credits = localCredits ?? walletCredits;

  function sendLove() {
    if (credits === undefined) return;
    if (credits <= 0) {
      navigation.navigate('LoveStore');
      return;
    }
    if (!sender.addLove(getCurrentTime())) return;
    setLocalCredits((current) => (current ?? walletCredits) - 1);
    setTapCount((count) => count + 1);
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  }

  return { tapCount, sendLove };
}

/** Returns the batches that other viewers have sent since the user joined, newest first. */
export function useReceivedLoveBatches(room, joinedAt) {
  const ownId = useUserId();
  const { hiddenUserIds } = useAccount();
  const { data = [] } = useRoomQuery(room, 'loveBatches', listenToLoveBatches);
  return data.filter(
    ({ userId, sentAt }) =>
      sentAt >= joinedAt && userId !== ownId && !hiddenUserIds.includes(userId),
  );
}
