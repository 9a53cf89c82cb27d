import { StyleSheet } from 'react-native';
import { useVideoView } from '../../hooks/live/useVideoView';

/** Fills its parent with a WebRTC stream. */
export function StreamVideo({ stream, isMirrored = false }) {
  const { VideoView } = useVideoView();
  return <VideoView stream={stream} isMirrored={isMirrored} style={StyleSheet.absoluteFill} />;
}
