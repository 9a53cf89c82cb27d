import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { EmptyView } from '../../components/EmptyView';
import { QueryView } from '../../components/QueryView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { usePendingPosts } from '../../hooks/publishing/usePendingPosts';
import { ScheduledPostForm } from './ScheduledPostForm';

export function EditScheduledPostScreen({ navigation, route }) {
  const { pendingPosts, serverQuery } = usePendingPosts();
  const currentPost = pendingPosts.find(
    ({ id, state }) => id === route.params.postId && state === 'scheduled',
  );
  // The form keeps what was typed even if the post's time comes while it is open.
  const [openedPost, setOpenedPost] = useState(currentPost);
  if (currentPost && !openedPost) setOpenedPost(currentPost);

  if (openedPost) {
    return <ScheduledPostForm post={openedPost.post} savedDetails={openedPost.details} />;
  }
  return (
    <ScreenLayout title="Scheduled post" isScrollable>
      <QueryView query={serverQuery} skeleton={<CardsSkeleton heights={[132, 72, 72, 72]} />}>
        {() => (
          <EmptyView
            icon={CalendarCheck}
            title="No longer scheduled"
            message="This post was published or deleted."
            actionLabel="Go back"
            onAction={navigation.goBack}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
