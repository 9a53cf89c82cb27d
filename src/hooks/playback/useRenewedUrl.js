import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../../functions/common/time';
import { signPostMediaUrl } from '../../services/postService';
import { invalidatePosts } from '../../stores/postCache';
import { createLinkRenewer } from '../../utils/linkRenewer';
import { getCurrentTime } from '../time';

/**
 * Returns an unexpired URL of `link`, from the first time that `isNeeded` is true. The link is
 * read once, so a refetched card does not restart its player.
 */
export function useRenewedUrl(link, isNeeded) {
  const [state, setState] = useState({ url: null, error: null });
  const [renewer] = useState(() =>
    createLinkRenewer({
      link,
      signUrl: signPostMediaUrl,
      getTime: getCurrentTime,
      onUrl: (url) => setState({ url, error: null }),
      onError(error) {
        const isRefused = error.reason !== 'unreachable';
        // While the network is down, the previous URL keeps buffered video playing.
        setState(({ url }) => (url && !isRefused ? { url, error: null } : { url: null, error }));
        if (isRefused) invalidatePosts();
      },
    }),
  );

  useEffect(() => {
    if (!isNeeded) return undefined;
    renewer.ensureUrl();
    const timer = setInterval(renewer.ensureUrl, SECOND_MS);
    return () => clearInterval(timer);
  }, [renewer, isNeeded]);

  // A link signed within the same second is identical, so only clearing it replaces a failed player.
  function reloadUrl() {
    setState({ url: null, error: null });
    return renewer.renewUrl();
  }

  return { ...state, renewer, reloadUrl };
}
