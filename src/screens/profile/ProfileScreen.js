import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { EmptyView } from '../../components/EmptyView';
import { ProfileFrame } from '../../components/profile/ProfileFrame';
import { ProfileSkeleton } from '../../components/profile/ProfileSkeleton';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useProfile } from '../../hooks/discovery/useProfile';
import { CreatorProfile } from './CreatorProfile';
import { OwnProfileScreen } from './OwnProfileScreen';

export function ProfileScreen({ navigation, route }) {
  const profileQuery = useProfile(route.params);
  const profile = profileQuery.data;

  if (profileQuery.error?.reason === 'user-not-found') {
    return (
      <ScreenLayout title="Profile" isScrollable>
        <EmptyView
          icon={UserRoundX}
          tone="neutral"
          title="This account isn’t available"
          message="The link may be wrong, or the account may be gone."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      </ScreenLayout>
    );
  }
  if (!profile) {
    // Only the skeleton has a hero that extends under the status bar.
    const placeholder = <QueryPlaceholder query={profileQuery} skeleton={<ProfileSkeleton />} />;
    return profileQuery.isLoading ? (
      <ProfileFrame>{placeholder}</ProfileFrame>
    ) : (
      <ScreenLayout title="Profile" isScrollable>
        {placeholder}
      </ScreenLayout>
    );
  }
  if (profile.isOwn) return <OwnProfileScreen navigation={navigation} />;
  return <CreatorProfile key={profile.id} profile={profile} onRefresh={profileQuery.refetch} />;
}
