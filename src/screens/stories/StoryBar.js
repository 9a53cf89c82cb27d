import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { StoryRing } from '../../components/stories/StoryRing';
import { useIsStorySeen, useUnexpiredItems } from '../../hooks/playback/useStories';
import { useCreateDraft } from '../../hooks/publishing/useDraft';
import { useAccount, useOwnProfile } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import { LiveSessionBubble } from '../live/LiveSessionBubble';

/** Shows live rooms, the viewer's own ring, then unseen and seen stories. It brings its own gutter. */
export function StoryBar({ stories = [], liveSessions = [] }) {
  const navigation = useNavigation();
  const profile = useOwnProfile();
  const { hiddenUserIds } = useAccount();
  const createDraft = useCreateDraft();
  const isSeen = useIsStorySeen();
  const items = useUnexpiredItems(stories).filter(
    ({ author }) => !hiddenUserIds.includes(author.id),
  );
  const ownItem = items.find(({ isOwn }) => isOwn);
  const followedItems = items
    .filter(({ isOwn }) => !isOwn)
    .sort((first, second) => Number(isSeen(first)) - Number(isSeen(second)));
  const getState = (item) => (isSeen(item) ? 'seen' : 'unseen');
  const openOwnStory = () => navigation.navigate('StoryViewer', { userId: profile.id });

  function composeStory() {
    createDraft.mutate('story', {
      onSuccess: (draftId) => navigation.navigate('Compose', { draftId }),
    });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {liveSessions.map((session) => (
        <LiveSessionBubble key={session.id} session={session} />
      ))}
      <StoryRing
        user={profile}
        name="Your story"
        label={ownItem ? 'Your story' : 'Add a story'}
        state={ownItem ? getState(ownItem) : 'empty'}
        onPress={ownItem ? openOwnStory : composeStory}
      />
      {followedItems.map((item) => (
        <StoryRing
          key={item.author.id}
          user={item.author}
          name={item.author.displayName.split(' ')[0]}
          label={`${item.author.displayName}’s story, ${isSeen(item) ? 'seen' : 'new'}`}
          state={getState(item)}
          onPress={() =>
            navigation.navigate('StoryViewer', {
              userId: item.author.id,
              userIds: followedItems.map(({ author }) => author.id),
            })
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
