import { usePreventRemove } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { showActionMenu, showToast } from '../../hooks/overlays';
import { useDraft } from '../../hooks/publishing/useDraft';
import { CropStep } from './CropStep';
import { DetailsStep } from './DetailsStep';
import { PickStep } from './PickStep';
import { TrimStep } from './TrimStep';

/** Takes a draft through pick, crop or trim, and details. Back returns one step. */
export function ComposeScreen({ navigation, route }) {
  const editor = useDraft(route.params.draftId);
  const { draft } = editor;
  const [isOnDetails, setIsOnDetails] = useState(false);

  usePreventRemove(Boolean(draft), ({ data: { action } }) => {
    const leaveScreen = () => navigation.dispatch(action);
    function discardDraft() {
      leaveScreen();
      editor.removeDraft();
    }
    function saveDraft() {
      leaveScreen();
      showToast('Saved to your drafts.');
    }

    // Publishing, or a link that opens another screen: the draft is already saved.
    if (!['GO_BACK', 'POP'].includes(action.type)) leaveScreen();
    else if (isOnDetails) setIsOnDetails(false);
    else if (editor.isEmpty) discardDraft();
    else {
      showActionMenu({
        title: 'Keep it for later?',
        actions: [
          { label: 'Save draft', icon: FileText, onPress: saveDraft },
          { label: 'Discard', icon: Trash2, isDestructive: true, onPress: discardDraft },
        ],
      });
    }
  });

  if (!draft) return null;
  if (draft.files.length === 0) return <PickStep draft={draft} />;
  if (isOnDetails) return <DetailsStep editor={editor} />;

  const EditStep = draft.files[0].mediaType === 'image' ? CropStep : TrimStep;
  return <EditStep editor={editor} onNext={() => setIsOnDetails(true)} />;
}
