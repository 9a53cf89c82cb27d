import { LoveStoreSheet } from './LoveStoreSheet';
import { SpendingLimitScreen } from './SpendingLimitScreen';
import { SubscribeSheet } from './SubscribeSheet';
import { SubscriptionsScreen } from './SubscriptionsScreen';
import { WalletScreen } from './WalletScreen';

export const billingRoutes = [
  { name: 'Subscribe', component: SubscribeSheet, presentation: 'sheet' },
  { name: 'LoveStore', component: LoveStoreSheet, presentation: 'sheet' },
  { name: 'Wallet', component: WalletScreen },
  { name: 'SpendingLimit', component: SpendingLimitScreen },
  { name: 'Subscriptions', component: SubscriptionsScreen },
];
