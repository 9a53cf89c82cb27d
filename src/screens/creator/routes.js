import { DashboardScreen } from './DashboardScreen';
import { PayoutRejectionScreen } from './PayoutRejectionScreen';
import { PayoutRequestScreen } from './PayoutRequestScreen';
import { PayoutReviewScreen } from './PayoutReviewScreen';
import { PayoutsScreen } from './PayoutsScreen';
import { PriceEditorScreen } from './PriceEditorScreen';
import { StatementScreen } from './StatementScreen';
import { SubscribersScreen } from './SubscribersScreen';

export const creatorRoutes = [
  { name: 'Dashboard', component: DashboardScreen },
  { name: 'PriceEditor', component: PriceEditorScreen },
  { name: 'Subscribers', component: SubscribersScreen },
  { name: 'Statement', component: StatementScreen },
  { name: 'Payouts', component: PayoutsScreen },
  { name: 'PayoutRequest', component: PayoutRequestScreen },
  { name: 'PayoutReview', component: PayoutReviewScreen },
  { name: 'PayoutRejection', component: PayoutRejectionScreen },
];
