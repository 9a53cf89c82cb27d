import { StoryViewerScreen } from './StoryViewerScreen';

export const storyRoutes = [
  { name: 'StoryViewer', component: StoryViewerScreen, presentation: 'fullScreen' },
];
