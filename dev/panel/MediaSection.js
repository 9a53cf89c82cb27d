import { Section } from '../../src/components/Section';
import { useConnectionStore } from '../../src/stores/connectionStore';
import { ActionChips } from './ActionChips';

export function MediaSection({ adapters: { dev }, onClose }) {
  const actions = {
    'Drop the next upload mid-part': () => dev.fixtures.dropNextUploadPart(),
    'Report mobile data': () => useConnectionStore.setState({ isWifi: false }),
    'Report Wi-Fi': () => useConnectionStore.setState({ isWifi: true }),
  };

  return (
    <Section title="Media">
      <ActionChips actions={actions} onClose={onClose} />
    </Section>
  );
}
