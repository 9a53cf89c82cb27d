import { VideoView } from 'expo-video';
import { StyleSheet, View } from 'react-native';

/** Fills its parent with a player's picture. It is transparent until the first frame. */
export function VideoSurface({ player, contentFit }) {
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <VideoView
        player={player}
        contentFit={contentFit}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        playsInline
        // Android's default surface ignores rounded corners and rotation.
        surfaceType="textureView"
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
