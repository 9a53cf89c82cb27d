import EyeOff from 'lucide-react-native/icons/eye-off';
import { EmptyView } from '../EmptyView';

/** The server reads more formats than a phone does, so such a file can still be posted. */
export function NoPreviewView() {
  return (
    <EmptyView
      icon={EyeOff}
      tone="neutral"
      title="No preview"
      message="This phone can’t show this file, but you can still post it as it is."
    />
  );
}
