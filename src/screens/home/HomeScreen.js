import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ScreenLayout } from '../../components/ScreenLayout';
import { FollowingFeed } from './FollowingFeed';
import { ForYouFeed } from './ForYouFeed';
import { HomeHeader } from './HomeHeader';

// Each feed is a route: it loads on its first visit, keeps its scroll position and pauses when hidden.
const Feeds = createBottomTabNavigator();

export function HomeScreen() {
  return (
    <Feeds.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={() => null}
      layout={({ state, navigation, children }) => (
        <ScreenLayout
          header={
            <HomeHeader
              feedName={state.routeNames[state.index]}
              onSelectFeed={navigation.navigate}
            />
          }
        >
          {children}
        </ScreenLayout>
      )}
    >
      <Feeds.Screen name="Following" component={FollowingFeed} />
      <Feeds.Screen name="ForYou" component={ForYouFeed} />
    </Feeds.Navigator>
  );
}
