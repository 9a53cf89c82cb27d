import { HashtagScreen } from './HashtagScreen';

export const exploreRoutes = [{ name: 'Hashtag', component: HashtagScreen }];
