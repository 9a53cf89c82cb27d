import { EditProfileScreen } from './EditProfileScreen';
import { FollowsScreen } from './FollowsScreen';
import { ProfileScreen } from './ProfileScreen';

export const profileRoutes = [
  { name: 'Profile', component: ProfileScreen, path: 'profile/:handle' },
  { name: 'Follows', component: FollowsScreen },
  { name: 'EditProfile', component: EditProfileScreen },
];
