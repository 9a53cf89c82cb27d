import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlaybackStatus } from '../../components/post/PlaybackStatus';
import { PostImage } from '../../components/post/PostImage';
import { describeMediaItem, getFullScreenFit } from '../../utils/postDisplay';

export function StoryImage({ story, onReadyChange }) {
  const [status, setStatus] = useState('loading');

  function handleLoad() {
    setStatus('loaded');
    onReadyChange(true);
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={describeMediaItem(story)}
        pointerEvents="none"
        style={StyleSheet.absoluteFill}
      >
        <Image source={{ uri: story.preview }} blurRadius={24} style={styles.backdrop} />
        {status !== 'failed' && (
          <PostImage
            post={story}
            link={story.media[0].full}
            contentFit={getFullScreenFit(story)}
            onLoad={handleLoad}
            onError={() => setStatus('failed')}
          />
        )}
      </View>
      <PlaybackStatus
        isLoading={status === 'loading'}
        error={status === 'failed' && { reason: 'unreachable' }}
        onRetry={() => setStatus('loading')}
      />
    </>
  );
}

const styles = StyleSheet.create({ backdrop: { flex: 1, opacity: 0.5 } });
