import { RankingReasonsScreen } from './RankingReasonsScreen';
import { ReachReportScreen } from './ReachReportScreen';

export const homeRoutes = [
  { name: 'ReachReport', component: ReachReportScreen },
  { name: 'RankingReasons', component: RankingReasonsScreen, presentation: 'sheet' },
];
