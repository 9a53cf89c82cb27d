import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getAdapters } from '../../adapters/registry';

const LOCAL_QUERY_OPTIONS = { networkMode: 'always', staleTime: Infinity };

export function useStagedFileUri(fileId) {
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['stagedFileUri', fileId],
    queryFn: () => getAdapters().localFiles.getUri(fileId),
  }).data;
}

/** Returns an image source for each of `timesSec`. It is empty until they are ready, or if the file has none. */
export function useVideoFrames(file, timesSec) {
  const { data } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['videoFrames', file.id, timesSec],
    queryFn: () => getAdapters().localFiles.getFrames(file.id, timesSec),
    // Only a file that the player could open has a duration.
    enabled: file.mediaType === 'video' && Boolean(file.durationSec),
    placeholderData: keepPreviousData,
    // Frames are references to native images.
    structuralSharing: false,
  });
  return data ?? [];
}
