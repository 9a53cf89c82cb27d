import { getAdapters } from '../../adapters/registry';

/** Returns the adapter's component that draws a WebRTC stream, as `{ VideoView }`. */
export function useVideoView() {
  const { VideoView } = getAdapters().liveMedia;
  return { VideoView };
}
