import Bookmark from 'lucide-react-native/icons/bookmark';
import { EmptyView } from '../../components/EmptyView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useSavedPosts } from '../../hooks/playback/postQueries';
import { PostGrid } from './PostGrid';

export function SavedPostsScreen({ navigation }) {
  const query = useSavedPosts();
  return (
    <ScreenLayout title="Saved posts">
      <PostGrid
        query={query}
        source="other"
        emptyView={
          <EmptyView
            icon={Bookmark}
            title="No saved posts yet"
            message="Tap the bookmark on a post to keep it here. It’s free, and only you can see it."
            actionLabel="Explore posts"
            onAction={() => navigation.popTo('Tabs', { screen: 'Explore' })}
          />
        }
      />
    </ScreenLayout>
  );
}
