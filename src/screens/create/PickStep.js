import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Video from 'lucide-react-native/icons/video';
import { POST_KINDS } from '../../../functions/common/postKinds';
import { Button } from '../../components/Button';
import { PermissionNotice } from '../../components/PermissionNotice';
import { KIND_PRESENTATION } from '../../components/publishing/kindPresentation';
import { KindPrompt } from '../../components/publishing/KindPrompt';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useAddMedia } from '../../hooks/publishing/useAddMedia';
import { getErrorMessage } from '../../utils/errorMessages';

const CAPTURE_BUTTONS = {
  image: { source: 'photo', icon: Camera, label: 'Take a photo' },
  video: { source: 'video', icon: Video, label: 'Record a video' },
  audio: { source: 'recorder', icon: Mic, label: 'Record audio' },
};
const LIBRARY_BUTTON = { source: 'library', icon: Images, label: 'Choose from library' };
const FILE_BUTTON = { source: 'audioFile', icon: FolderOpen, label: 'Choose a file' };
const PERMISSION_NOTICES = {
  'capture-camera-denied': { icon: CameraOff, title: 'Camera access is off' },
  'capture-microphone-denied': { icon: MicOff, title: 'Microphone access is off' },
};

export function PickStep({ draft }) {
  const navigation = useNavigation();
  const addMedia = useAddMedia(draft, { inlineReasons: Object.keys(PERMISSION_NOTICES) });
  const permissionNotice = PERMISSION_NOTICES[addMedia.error?.reason];

  function openSource(source) {
    if (source === 'recorder') navigation.navigate('RecordAudio', { draftId: draft.id });
    else addMedia.mutate(source);
  }

  const footer = [
    draft.kind === 'audio' ? FILE_BUTTON : LIBRARY_BUTTON,
    ...POST_KINDS[draft.kind].mediaTypes.map((mediaType) => CAPTURE_BUTTONS[mediaType]),
  ].map(({ source, ...button }, index) => (
    <Button
      key={source}
      {...button}
      variant={index === 0 ? 'primary' : 'secondary'}
      isLoading={addMedia.isPending && addMedia.variables === source}
      isDisabled={addMedia.isPending && addMedia.variables !== source}
      onPress={() => openSource(source)}
    />
  ));

  return (
    <ScreenLayout title={KIND_PRESENTATION[draft.kind].name} isScrollable footer={footer}>
      {permissionNotice ? (
        <PermissionNotice {...permissionNotice} message={getErrorMessage(addMedia.error)} />
      ) : (
        <KindPrompt kind={draft.kind} />
      )}
    </ScreenLayout>
  );
}
