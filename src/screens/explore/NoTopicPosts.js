import { useNavigation } from '@react-navigation/native';
import Hash from 'lucide-react-native/icons/hash';
import { EmptyView } from '../../components/EmptyView';

export function NoTopicPosts({ tag }) {
  const navigation = useNavigation();
  return (
    <EmptyView
      icon={Hash}
      title="No posts yet"
      message={tag ? `Be the first to post with #${tag}.` : 'Be the first to post.'}
      actionLabel="Create a post"
      onAction={() => navigation.navigate('Create')}
    />
  );
}
