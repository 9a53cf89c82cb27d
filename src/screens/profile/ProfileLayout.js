import { useNavigation, useScrollToTop } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PROFILE_TABS } from '../../../functions/common/discovery';
import { EmptyView } from '../../components/EmptyView';
import { PROFILE_BAR_HEIGHT, ProfileFrame } from '../../components/profile/ProfileFrame';
import { PullToRefresh } from '../../components/PullToRefresh';
import { TextTabs } from '../../components/TextTabs';
import { useHeroHeight } from '../../hooks/discovery/useHeroHeight';
import { useProfilePosts } from '../../hooks/discovery/useProfile';
import { spacing } from '../../theme';
import { capitalizeWord } from '../../utils/format';
import { LiveSessionList } from '../live/LiveSessionList';
import { PostGrid } from '../post/PostGrid';
import { ProfileSummary } from './ProfileSummary';

const TAB_OPTIONS = PROFILE_TABS.map((tab) => ({ value: tab, label: capitalizeWord(tab) }));
const TAB_ICONS = { free: Images, exclusive: Lock, audio: AudioLines };

/** A profile with its tabs and grid. `children` are its actions; `rightButton` is in the top bar. */
export function ProfileLayout({ profile, onRefresh, rightButton, children }) {
  const navigation = useNavigation();
  const [tab, setTab] = useState('free');
  const postsQuery = useProfilePosts(profile.id, tab);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const insets = useSafeAreaInsets();
  const heroHeight = useHeroHeight({ hasPhoto: Boolean(profile.avatar) });
  const [isHeroVisible, setIsHeroVisible] = useState(true);

  function handleScroll({ nativeEvent }) {
    const barBottom = nativeEvent.contentOffset.y + insets.top + PROFILE_BAR_HEIGHT;
    setIsHeroVisible(barBottom < heroHeight);
  }

  const refreshAll = () => Promise.all([postsQuery.refresh(), onRefresh()]);
  const emptyViewProps = profile.isOwn
    ? {
        message: 'What you post shows up here, and every love it gets pays you.',
        actionLabel: 'Create a post',
        onAction: () => navigation.navigate('Create'),
      }
    : { message: 'New posts will show up here.' };

  return (
    <ProfileFrame title={isHeroVisible ? null : profile.displayName} rightButton={rightButton}>
      <PostGrid
        ref={listRef}
        query={postsQuery}
        refreshControl={<PullToRefresh onRefresh={refreshAll} progressViewOffset={insets.top} />}
        onScroll={handleScroll}
        source="profile"
        ListHeaderComponent={
          <ProfileSummary profile={profile} heroHeight={heroHeight}>
            {children}
            <LiveSessionList sessions={profile.liveSessions} />
            <TextTabs options={TAB_OPTIONS} value={tab} onChange={setTab} style={styles.tabs} />
          </ProfileSummary>
        }
        emptyView={
          <EmptyView icon={TAB_ICONS[tab]} title={`No ${tab} posts yet`} {...emptyViewProps} />
        }
      />
    </ProfileFrame>
  );
}

const styles = StyleSheet.create({
  tabs: { justifyContent: 'space-around', marginBottom: spacing.xs },
});
