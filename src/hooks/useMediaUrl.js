import { useQuery } from '@tanstack/react-query';
import { SIGNED_URL_TTL_SECONDS } from '../../functions/common/limits';
import { MINUTE_MS, SECOND_MS } from '../../functions/common/time';
import { signMediaKey } from '../services/mediaLinkService';
import { getCurrentTime } from './time';

const RENEWAL_MARGIN_MS = MINUTE_MS;

/** Returns a usable URL for a media link, signing its key when the link has none. */
export function useMediaUrl(link) {
  const isUsable = Boolean(link?.url) && getCurrentTime() < link.expiresAt - RENEWAL_MARGIN_MS;
  const { data: signedLink } = useQuery({
    queryKey: ['mediaLink', link?.key],
    queryFn: () => signMediaKey(link.key),
    enabled: Boolean(link) && !isUsable,
    staleTime: SIGNED_URL_TTL_SECONDS * SECOND_MS - RENEWAL_MARGIN_MS,
  });
  return isUsable ? link.url : (signedLink?.url ?? link?.url);
}
