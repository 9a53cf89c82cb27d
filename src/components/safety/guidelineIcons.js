import Baby from 'lucide-react-native/icons/baby';
import Drama from 'lucide-react-native/icons/drama';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Frown from 'lucide-react-native/icons/frown';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MessageSquareX from 'lucide-react-native/icons/message-square-x';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const GUIDELINE_ICONS = {
  spam: MailWarning,
  harassment: Frown,
  hate: MessageSquareX,
  violence: TriangleAlert,
  sexual: EyeOff,
  childSafety: Baby,
  impersonation: Drama,
  illegal: Scale,
};
