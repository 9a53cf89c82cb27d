import { useNavigation, useScrollToTop } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PROFILE_TABS } from '../../../functions/common/discovery';
import { EmptyView } from '../../components/EmptyView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TextTabs } from '../../components/TextTabs';
import { useProfilePosts } from '../../hooks/discovery/useProfile';
import { spacing } from '../../theme';
import { capitalizeWord } from '../../utils/format';
import { LiveSessionList } from '../live/LiveSessionList';
import { PostGrid } from '../post/PostGrid';
import { ProfileSummary } from './ProfileSummary';

const TAB_OPTIONS = PROFILE_TABS.map((tab) => ({ value: tab, label: capitalizeWord(tab) }));
const TAB_ICONS = { free: Images, exclusive: Lock, audio: AudioLines };

/**
 * A profile with its tabs and grid. `children` are its actions; `leftButton` and `rightButton` float
 * over the hero.
 */
export function ProfileLayout({ profile, onRefresh, leftButton, rightButton, children }) {
  const navigation = useNavigation();
  const [tab, setTab] = useState('free');
  const postsQuery = useProfilePosts(profile.id, tab);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const refreshAll = () => Promise.all([postsQuery.refresh(), onRefresh()]);
  const emptyViewProps = profile.isOwn
    ? {
        message: 'What you post shows up here, and every love it gets pays you.',
        actionLabel: 'Create a post',
        onAction: () => navigation.navigate('Create'),
      }
    : { message: 'New posts will show up here.' };

  return (
    <ScreenLayout header={null}>
      <PostGrid
        ref={listRef}
        query={{ ...postsQuery, refresh: refreshAll }}
        source="profile"
        ListHeaderComponent={
          <ProfileSummary profile={profile}>
            {children}
            <LiveSessionList sessions={profile.liveSessions} />
            <TextTabs options={TAB_OPTIONS} value={tab} onChange={setTab} style={styles.tabs} />
          </ProfileSummary>
        }
        emptyView={
          <EmptyView icon={TAB_ICONS[tab]} title={`No ${tab} posts yet`} {...emptyViewProps} />
        }
      />
      <View style={styles.leftButton}>{leftButton}</View>
      <View style={styles.rightButton}>{rightButton}</View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  tabs: { justifyContent: 'space-around', marginBottom: spacing.xs },
  leftButton: { position: 'absolute', top: spacing.sm, left: spacing.gutter },
  rightButton: { position: 'absolute', top: spacing.sm, right: spacing.gutter },
});
