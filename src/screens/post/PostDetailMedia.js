import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ImageCarousel } from '../../components/post/ImageCarousel';
import { LockedMedia } from '../../components/post/LockedMedia';
import { usePostNavigation } from '../../hooks/playback/usePostNavigation';
import { AudioPlayer } from './AudioPlayer';
import { VideoPlayer } from './VideoPlayer';

/** Shows nothing for a post that is still uploading or processing, or has failed. */
export function PostDetailMedia({ post, ...videoProps }) {
  const navigation = useNavigation();
  const { openSubscribeSheet } = usePostNavigation(post);

  if (post.isLocked) {
    return (
      <LockedMedia
        post={post}
        onPress={openSubscribeSheet}
        onSubscribe={openSubscribeSheet}
        style={styles.locked}
      />
    );
  }
  switch (post.media[0]?.type) {
    case 'image':
      return (
        <ImageCarousel
          post={post}
          onPress={(index) => navigation.navigate('ImageViewer', { postId: post.id, index })}
        />
      );
    case 'video':
      return <VideoPlayer post={post} {...videoProps} />;
    case 'audio':
      return <AudioPlayer post={post} />;
    default:
      return null;
  }
}

const styles = StyleSheet.create({ locked: { minHeight: 320 } });
