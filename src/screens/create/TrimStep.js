import { Button } from '../../components/Button';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useStagedFileUri } from '../../hooks/publishing/useStagedFile';
import { ClipEditor } from './ClipEditor';
import { RemoveFileButton } from './RemoveFileButton';

export function TrimStep({ editor, onNext }) {
  const [file] = editor.draft.files;
  const uri = useStagedFileUri(file.id);

  return (
    <ScreenLayout
      title="Trim"
      headerRight={<RemoveFileButton file={file} onRemove={editor.removeAllFiles} />}
      footer={<Button label="Next" onPress={onNext} />}
    >
      {uri && <ClipEditor key={file.id} editor={editor} uri={uri} />}
    </ScreenLayout>
  );
}
