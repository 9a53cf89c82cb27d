import { useQuery } from '@tanstack/react-query';

const POLL_INTERVAL_MS = 300;

/** Polls WebRTC's audio levels while the app is in the foreground. */
export function useSpeakingUserIds(joinId, listSpeakingUserIds) {
  const { data = [] } = useQuery({
    queryKey: ['room', joinId, 'speakingUserIds'],
    queryFn: listSpeakingUserIds,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  return data;
}
