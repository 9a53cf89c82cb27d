import { useQuery } from '@tanstack/react-query';
import { getCachedImageUri } from '../services/imageCacheService';
import { useMediaUrl } from './useMediaUrl';

/**
 * Returns expo-image's `source` and `cachePolicy` for a media link. A link without a URL, as the
 * persisted cache holds them, is read from the disk cache, and is signed only when it is not there.
 */
export function useImageSource(link, isExclusive) {
  const isDiskChecked = Boolean(link) && !link.url && !isExclusive;
  const { data: cachedUri, isPending } = useQuery({
    queryKey: ['cachedImageUri', link?.key],
    queryFn: () => getCachedImageUri(link.key),
    enabled: isDiskChecked,
    networkMode: 'always',
    staleTime: 0,
  });
  const usesDisk = isDiskChecked && (isPending || Boolean(cachedUri));
  const url = useMediaUrl(usesDisk ? null : link);

  if (usesDisk) return { source: cachedUri ? { uri: cachedUri } : null, cachePolicy: 'memory' };
  return {
    source: url ? { uri: url, cacheKey: link.key } : null,
    cachePolicy: isExclusive ? 'memory' : 'memory-disk',
  };
}
