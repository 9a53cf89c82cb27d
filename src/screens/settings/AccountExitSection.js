import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useSignOut } from '../../hooks/safety/useSignOut';
import { colors } from '../../theme';

export function AccountExitSection() {
  const navigation = useNavigation();
  const { confirmSignOut, isPending } = useSignOut();
  return (
    <Section title="Account">
      <ListRow
        icon={LogOut}
        tone="neutral"
        title="Sign out"
        disabled={isPending}
        trailing={isPending && <ActivityIndicator color={colors.accent} />}
        onPress={confirmSignOut}
      />
      <ListRow
        icon={Trash2}
        tone="danger"
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Section>
  );
}
