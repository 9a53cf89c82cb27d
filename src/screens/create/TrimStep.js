import Trash2 from 'lucide-react-native/icons/trash-2';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useStagedFileUri } from '../../hooks/publishing/useStagedFile';
import { ClipEditor } from './ClipEditor';

export function TrimStep({ editor, onNext }) {
  const [file] = editor.draft.files;
  const uri = useStagedFileUri(file.id);

  const removeButton = (
    <IconButton
      icon={Trash2}
      label={`Remove ${file.mediaType}`}
      variant="surface"
      onPress={editor.removeAllFiles}
    />
  );
  return (
    <ScreenLayout
      title="Trim"
      headerRight={removeButton}
      footer={<Button label="Next" onPress={onNext} />}
    >
      {uri && <ClipEditor key={file.id} editor={editor} uri={uri} />}
    </ScreenLayout>
  );
}
