import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PostSkeleton } from '../../components/post/PostSkeleton';
import { ScreenLayout } from '../../components/ScreenLayout';
import { usePostDetail } from '../../hooks/playback/usePostDetail';
import { spacing } from '../../theme';
import { CaptureBlock } from './CaptureBlock';
import { CreditBalance } from './CreditBalance';
import { PostDetailBody } from './PostDetailBody';
import { PostDetailMedia } from './PostDetailMedia';
import { PostHeader } from './PostHeader';
import { PostMenuButton } from './PostMenuButton';
import { PostQueryView } from './PostQueryView';

/** The key starts the screen over when a link opens another post in place of this one. */
export function PostDetailScreen({ route: { params } }) {
  return <PostDetail key={params.postId} {...params} />;
}

/** `shouldPlay` means that the viewer tapped the video, which then plays even with Data saver. */
function PostDetail({ postId, source, shouldPlay }) {
  const navigation = useNavigation();
  const query = usePostDetail(postId, source);
  const [isFullScreenRequested, setIsFullScreenRequested] = useState(false);
  const isFullScreen = isFullScreenRequested && !query.isGone && !query.data.isLocked;
  usePreventRemove(isFullScreen, () => setIsFullScreenRequested(false));

  return (
    <ScreenLayout
      title="Post"
      headerRight={<CreditBalance />}
      header={isFullScreen ? null : undefined}
    >
      {isFullScreen && <StatusBar hidden style="light" />}
      <PostQueryView query={query} skeleton={<PostSkeleton postCount={1} />}>
        {(post) => (
          <ScrollView scrollEnabled={!isFullScreen} contentContainerStyle={styles.content}>
            <CaptureBlock post={post} />
            {!isFullScreen && (
              <PostHeader
                post={post}
                trailing={<PostMenuButton post={post} onDeleted={navigation.goBack} />}
                style={styles.header}
              />
            )}
            <PostDetailMedia
              post={post}
              shouldPlay={shouldPlay}
              isFullScreen={isFullScreen}
              onToggleFullScreen={() => setIsFullScreenRequested(!isFullScreen)}
            />
            {!isFullScreen && <PostDetailBody post={post} />}
          </ScrollView>
        )}
      </PostQueryView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { paddingLeft: spacing.gutter, paddingRight: spacing.sm },
});
