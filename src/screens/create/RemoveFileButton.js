import Trash2 from 'lucide-react-native/icons/trash-2';
import { IconButton } from '../../components/IconButton';
import { confirmAction } from '../../hooks/overlays';
import { MEDIA_TYPE_NOUNS } from '../../utils/postDisplay';

/** Asks first, because the draft holds the only copy of what was shot or recorded in the app. */
export function RemoveFileButton({ file, onRemove }) {
  const noun = MEDIA_TYPE_NOUNS[file.mediaType];

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: `Remove this ${noun}?`,
      message: 'If you made it in Fondly, it isn’t saved anywhere else.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) onRemove();
  }

  return (
    <IconButton icon={Trash2} label={`Remove ${noun}`} variant="surface" onPress={confirmRemoval} />
  );
}
