import { LinearGradient } from 'expo-linear-gradient';
import Bell from 'lucide-react-native/icons/bell';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { PressableScale } from '../components/PressableScale';
import { TabButton } from '../components/TabButton';
import { useUnreadNotificationCount } from '../hooks/notifications/useUnreadNotificationCount';
import { MiniPlayer } from '../screens/post/MiniPlayer';
import { colors, gradients, radii, sizes, spacing } from '../theme';

export function TabBar({ state, navigation, insets }) {
  const unreadCount = useUnreadNotificationCount();

  function getTabProps(name) {
    const route = state.routes.find((candidate) => candidate.name === name);
    return {
      isSelected: state.routes[state.index] === route,
      onPress() {
        // `useScrollToTop` listens for this event.
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(name);
      },
    };
  }

  return (
    <View>
      <MiniPlayer />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <TabButton label="Home" icon={House} {...getTabProps('Home')} />
        <TabButton label="Explore" icon={Compass} {...getTabProps('Explore')} />
        <PressableScale
          aria-label="Create"
          onPress={() => navigation.navigate('Create')}
          style={styles.create}
        >
          <LinearGradient
            colors={gradients.brand}
            start={[0, 0]}
            end={[1, 1]}
            style={styles.createTile}
          >
            <Plus size={sizes.icon} strokeWidth={2.75} color={colors.background} />
          </LinearGradient>
        </PressableScale>
        <TabButton
          label="Notifications"
          icon={Bell}
          badgeCount={unreadCount}
          {...getTabProps('Notifications')}
        />
        <TabButton label="Profile" icon={UserRound} {...getTabProps('OwnProfile')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.background,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  create: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  createTile: { paddingHorizontal: spacing.md, paddingVertical: 7, borderRadius: radii.control },
});
