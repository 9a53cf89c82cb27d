import { CardsSkeleton } from '../../components/CardsSkeleton';
import { ScreenLayout } from '../../components/ScreenLayout';
import { usePost } from '../../hooks/playback/postQueries';
import { EditCaptionForm } from './EditCaptionForm';
import { PostQueryView } from './PostQueryView';

export function EditCaptionScreen({ route: { params } }) {
  const query = usePost(params.postId);
  if (query.data) return <EditCaptionForm post={query.data} />;
  return (
    <ScreenLayout title="Edit caption" isScrollable>
      <PostQueryView query={query} skeleton={<CardsSkeleton heights={[132]} />} />
    </ScreenLayout>
  );
}
