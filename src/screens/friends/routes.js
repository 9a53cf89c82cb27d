import { FindFriendsScreen } from './FindFriendsScreen';

export const friendRoutes = [{ name: 'FindFriends', component: FindFriendsScreen }];
