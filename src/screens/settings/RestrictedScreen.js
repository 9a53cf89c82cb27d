import BookOpen from 'lucide-react-native/icons/book-open';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserX from 'lucide-react-native/icons/user-x';
import { StyleSheet, View } from 'react-native';
import { EmptyView } from '../../components/EmptyView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useSignOutDeletedAccount } from '../../hooks/safety/useSignOut';
import { useAccount } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import { AccountExitSection } from './AccountExitSection';
import { SanctionList } from './SanctionList';
import { SettingsSection } from './SettingsSection';

const HELP_ROWS = [
  { icon: BookOpen, title: 'Community guidelines', route: 'CommunityGuidelines' },
  { icon: LifeBuoy, title: 'Help and support', link: 'support' },
];

/** All that a suspended or deleted account can open. */
export function RestrictedScreen() {
  const { deletedAt } = useAccount();
  const signOutMutation = useSignOutDeletedAccount();

  return (
    <ScreenLayout header={null}>
      {deletedAt ? (
        <EmptyView
          icon={UserX}
          tone="neutral"
          title="This account has been deleted"
          message="You’re welcome back any time with a new one."
          actionLabel="Continue"
          onAction={signOutMutation.mutate}
        />
      ) : (
        <SanctionList
          ListHeaderComponent={
            <EmptyView
              icon={ShieldAlert}
              tone="danger"
              title="Your account is suspended"
              message="You can’t use Fondly for now. Any subscriptions keep renewing until you cancel them in your app store."
            />
          }
          ListFooterComponent={
            <View style={styles.footer}>
              <SettingsSection title="Help" rows={HELP_ROWS} />
              <AccountExitSection />
            </View>
          }
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.lg, paddingTop: spacing.lg } });
