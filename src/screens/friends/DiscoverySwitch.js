import Eye from 'lucide-react-native/icons/eye';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useContactDiscovery } from '../../hooks/friends/useContactDiscovery';

const TITLE = 'Let friends find me';

export function DiscoverySwitch() {
  const { query, isEnabled, isSaving, setEnabled } = useContactDiscovery();

  if (isEnabled === undefined && query.isError) {
    const subtitle = 'That didn’t load. Tap to retry.';
    return <ListRow icon={Eye} title={TITLE} subtitle={subtitle} onPress={() => query.refetch()} />;
  }
  if (isEnabled === undefined) {
    const subtitle = query.isPaused ? 'You can change this when you’re back online.' : 'Loading…';
    return <ListRow icon={Eye} title={TITLE} subtitle={subtitle} />;
  }
  return (
    <SwitchRow
      icon={Eye}
      title={TITLE}
      subtitle="By the email or phone number I sign in with"
      value={isEnabled}
      isDisabled={isSaving}
      onChange={setEnabled}
    />
  );
}
