import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { IconButton } from '../IconButton';

export function MicrophoneButton({ isMuted, ...props }) {
  return (
    <IconButton
      icon={isMuted ? MicOff : Mic}
      label={isMuted ? 'Unmute microphone' : 'Mute microphone'}
      variant={isMuted ? 'primary' : 'overlay'}
      {...props}
    />
  );
}
