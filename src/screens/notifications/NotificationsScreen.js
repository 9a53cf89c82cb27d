import { useScrollToTop } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { RowsSkeleton } from '../../components/RowsSkeleton';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useNotifications } from '../../hooks/notifications/useNotifications';
import { spacing } from '../../theme';
import { NotificationItem } from './NotificationItem';

const FILTERS = [
  { value: 'all', label: 'All', hint: 'Loves, comments and new followers will show up here.' },
  { value: 'loves', label: 'Loves', hint: 'Every love on your posts will show up here.' },
  { value: 'comments', label: 'Comments', hint: 'Comments on your posts will show up here.' },
  { value: 'followers', label: 'Followers', hint: 'New followers will show up here.' },
  { value: 'subscribers', label: 'Subscribers', hint: 'New subscribers will show up here.' },
  { value: 'live', label: 'Live', hint: 'You’ll hear when someone you follow goes live.' },
  { value: 'notices', label: 'From Fondly', hint: 'Payout, billing and account news goes here.' },
];

export function NotificationsScreen({ navigation }) {
  const [filter, setFilter] = useState('all');
  const isFiltered = filter !== 'all';
  const notificationsQuery = useNotifications(isFiltered ? filter : null);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const openFindFriends = () => navigation.navigate('FindFriends');

  return (
    <ScreenLayout
      title="Notifications"
      headerRight={
        <View style={styles.headerButtons}>
          <IconButton icon={UserPlus} label="Find friends" onPress={openFindFriends} />
          <IconButton
            icon={SlidersHorizontal}
            label="Notification preferences"
            onPress={() => navigation.navigate('NotificationPreferences')}
          />
        </View>
      }
    >
      <ChipRow options={FILTERS} value={filter} onChange={setFilter} />
      <PagedList
        key={filter}
        ref={listRef}
        query={notificationsQuery}
        renderItem={({ item }) => <NotificationItem notification={item} />}
        contentContainerStyle={styles.list}
        skeleton={
          <View style={styles.skeleton}>
            <RowsSkeleton />
          </View>
        }
        emptyView={
          <EmptyView
            icon={Bell}
            title="Nothing here yet"
            message={FILTERS.find(({ value }) => value === filter).hint}
            actionLabel={isFiltered ? 'Show all' : 'Find people you know'}
            onAction={isFiltered ? () => setFilter('all') : openFindFriends}
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  headerButtons: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  // A row's own padding completes the gutter, so that its highlight extends past its content.
  list: { paddingHorizontal: spacing.sm },
  skeleton: { paddingHorizontal: spacing.sm },
});
