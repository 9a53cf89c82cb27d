import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaScreenLayout } from '../../components/post/MediaScreenLayout';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { MediaSkeleton } from '../../components/post/MediaSkeleton';
import { SwipeDownView } from '../../components/stories/SwipeDownView';
import { useStories } from '../../hooks/playback/useStories';
import { colors } from '../../theme';
import { StorySequence } from './StorySequence';

/** Params are `{ userId, userIds? }`: the first author, and the order in which others follow. */
export function StoryViewerScreen({ navigation, route: { params } }) {
  const { userIds = [params.userId] } = params;
  const [userIndex, setUserIndex] = useState(userIds.indexOf(params.userId));
  const userId = userIds[userIndex];
  const query = useStories(userId, userIds[userIndex + 1]);

  function closeViewer() {
    if (navigation.isFocused()) navigation.goBack();
  }

  function showNextUser() {
    if (userIndex + 1 < userIds.length) setUserIndex(userIndex + 1);
    else closeViewer();
  }

  if (!query.data) {
    return (
      <MediaScreenLayout>
        <QueryPlaceholder query={query} skeleton={<MediaSkeleton />} />
      </MediaScreenLayout>
    );
  }
  return (
    <View style={styles.screen}>
      <SwipeDownView onDismiss={closeViewer}>
        <StorySequence
          key={userId}
          stories={query.data}
          onPreviousUser={() => setUserIndex(Math.max(0, userIndex - 1))}
          onNextUser={showNextUser}
          onClose={closeViewer}
        />
      </SwipeDownView>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.black } });
