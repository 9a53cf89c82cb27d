import Constants from 'expo-constants';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useRestorePurchases } from '../../hooks/billing/useRestorePurchases';
import { useIsModerator } from '../../hooks/safety/useModeration';
import { useOwnProfile } from '../../hooks/useAccount';
import { colors } from '../../theme';
import { AccountExitSection } from './AccountExitSection';
import { SettingsSection } from './SettingsSection';
import { ABOUT_ROWS, ACTIVITY_ROWS, MONEY_ROWS, SAFETY_ROWS, STAFF_ROWS } from './settingsRows';

export function SettingsScreen({ navigation }) {
  const profile = useOwnProfile();
  const isModerator = useIsModerator();
  const restoreMutation = useRestorePurchases();

  return (
    <ScreenLayout title="Settings" isScrollable>
      <ListRow
        leading={<Avatar user={profile} size={56} />}
        title={profile.displayName}
        subtitle={`@${profile.handle} · Edit profile`}
        aria-label="Edit profile"
        onPress={() => navigation.navigate('EditProfile')}
      />
      {isModerator && <SettingsSection title="Staff" rows={STAFF_ROWS} />}
      <SettingsSection title="Money" rows={MONEY_ROWS}>
        <ListRow
          icon={RotateCcw}
          tone="credit"
          title="Restore purchases"
          disabled={restoreMutation.isPending}
          trailing={restoreMutation.isPending && <ActivityIndicator color={colors.accent} />}
          onPress={() => restoreMutation.mutate()}
        />
      </SettingsSection>
      <SettingsSection title="Your Fondly" rows={ACTIVITY_ROWS} />
      <SettingsSection title="Privacy and safety" rows={SAFETY_ROWS} />
      <SettingsSection title="About" rows={ABOUT_ROWS} />
      <AccountExitSection />
      <AppText variant="caption" color="textMuted" align="center">
        Fondly {Constants.expoConfig.version} · Every love pays.
      </AppText>
    </ScreenLayout>
  );
}
