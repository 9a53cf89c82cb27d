import { NotificationPreferencesScreen } from './NotificationPreferencesScreen';

export const notificationRoutes = [
  { name: 'NotificationPreferences', component: NotificationPreferencesScreen },
];
