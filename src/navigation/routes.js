import { billingRoutes } from '../screens/billing/routes';
import { commentRoutes } from '../screens/comments/routes';
import { createRoutes } from '../screens/create/routes';
import { creatorRoutes } from '../screens/creator/routes';
import { exploreRoutes } from '../screens/explore/routes';
import { friendRoutes } from '../screens/friends/routes';
import { homeRoutes } from '../screens/home/routes';
import { liveRoutes } from '../screens/live/routes';
import { moderationRoutes } from '../screens/moderation/routes';
import { notificationRoutes } from '../screens/notifications/routes';
import { profileSetupRoutes, signedOutRoutes } from '../screens/onboarding/routes';
import { postRoutes } from '../screens/post/routes';
import { profileRoutes } from '../screens/profile/routes';
import { restrictedRoutes, settingsRoutes } from '../screens/settings/routes';
import { storyRoutes } from '../screens/stories/routes';
import { MainTabs } from './MainTabs';

/**
 * A route is `{ name, component, presentation?, path?, options?, getId? }`. `presentation` is `sheet`
 * or `fullScreen`; `path` makes it reachable as `fondly://<path>`. The first route of a stage opens first.
 */
export const ROUTES_BY_STAGE = {
  signedOut: signedOutRoutes,
  profileSetup: profileSetupRoutes,
  restricted: restrictedRoutes,
  main: [
    { name: 'Tabs', component: MainTabs },
    ...billingRoutes,
    ...commentRoutes,
    ...createRoutes,
    ...creatorRoutes,
    ...exploreRoutes,
    ...friendRoutes,
    ...homeRoutes,
    ...liveRoutes,
    ...moderationRoutes,
    ...notificationRoutes,
    ...postRoutes,
    ...profileRoutes,
    ...settingsRoutes,
    ...storyRoutes,
  ],
};
