import Share2 from 'lucide-react-native/icons/share-2';
import { IconButton } from '../../components/IconButton';
import { useShareMenu } from '../../hooks/playback/useShareMenu';

export function ShareButton({ post, mediaIndex, variant }) {
  const sharePost = useShareMenu(post);
  return (
    <IconButton
      icon={Share2}
      label="Share"
      variant={variant}
      onPress={() => sharePost(mediaIndex)}
    />
  );
}
