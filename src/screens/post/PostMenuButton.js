import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { IconButton } from '../../components/IconButton';
import { usePostMenu } from '../../hooks/playback/usePostMenu';

export function PostMenuButton({ post, onDeleted }) {
  const openMenu = usePostMenu(post, onDeleted);
  return <IconButton icon={Ellipsis} label="Post options" onPress={openMenu} />;
}
