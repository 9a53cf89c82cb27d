import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { EmptyView } from '../../components/EmptyView';
import { QueryView } from '../../components/QueryView';

/** A `QueryView` for `usePost`, which also explains a post that is gone. */
export function PostQueryView({ query, ...props }) {
  const navigation = useNavigation();
  if (!query.isGone) return <QueryView query={query} {...props} />;
  return (
    <EmptyView
      icon={FileX}
      tone="neutral"
      title="This post isn’t available"
      message="It may have been deleted, or it was a story that has expired."
      actionLabel="Go back"
      onAction={navigation.goBack}
    />
  );
}
