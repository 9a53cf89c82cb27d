import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { EmptyView } from '../../components/EmptyView';
import { MediaScreenLayout } from '../../components/post/MediaScreenLayout';
import { useIsStorySeen, useUnexpiredItems } from '../../hooks/playback/useStories';
import { StorySlide } from './StorySlide';

/** Plays one author's stories from the first unseen one. */
export function StorySequence({ stories: allStories, onPreviousUser, onNextUser, onClose }) {
  const stories = useUnexpiredItems(allStories);
  const isSeen = useIsStorySeen();
  const [cursor, setCursor] = useState(() => stories.find((story) => !isSeen(story)) ?? stories[0]);

  if (stories.length === 0) {
    return (
      <MediaScreenLayout>
        <EmptyView
          icon={Clock}
          tone="neutral"
          title="This story has ended"
          message="Stories last for 24 hours."
          actionLabel="Continue"
          onAction={onNextUser}
        />
      </MediaScreenLayout>
    );
  }

  const index = findStoryIndex(stories, cursor);
  const [previousStory, story, nextStory] = [-1, 0, 1].map((offset) => stories[index + offset]);

  return (
    <StorySlide
      key={`${story.id}-${story.isLocked}`}
      story={story}
      index={index}
      count={stories.length}
      onPrevious={previousStory ? () => setCursor(previousStory) : onPreviousUser}
      onNext={nextStory ? () => setCursor(nextStory) : onNextUser}
      onClose={onClose}
    />
  );
}

/** Returns the index of `cursor`, or of its successor once it has expired or been deleted. */
function findStoryIndex(stories, cursor) {
  if (!cursor) return 0;
  const index = stories.findIndex(
    ({ id, publishedAt }) => id === cursor.id || publishedAt > cursor.publishedAt,
  );
  return index === -1 ? stories.length - 1 : index;
}
