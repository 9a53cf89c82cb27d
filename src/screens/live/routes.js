import { GoLiveScreen } from './GoLiveScreen';
import { SessionScreen } from './SessionScreen';
import { SessionViewersSheet } from './SessionViewersSheet';

export const liveRoutes = [
  { name: 'GoLive', component: GoLiveScreen, presentation: 'fullScreen' },
  {
    name: 'Session',
    component: SessionScreen,
    presentation: 'fullScreen',
    path: 'live/:sessionId',
    // A link to another session would otherwise replace the open one's params.
    getId: ({ params }) => params.sessionId,
  },
  { name: 'SessionViewers', component: SessionViewersSheet, presentation: 'sheet' },
];
