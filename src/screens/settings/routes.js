import { AccountStatusScreen } from './AccountStatusScreen';
import { AppealScreen } from './AppealScreen';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { CommunityGuidelinesScreen } from './CommunityGuidelinesScreen';
import { CreditsScreen } from './CreditsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { HiddenWordsScreen } from './HiddenWordsScreen';
import { RestrictedScreen } from './RestrictedScreen';
import { SettingsScreen } from './SettingsScreen';

const suspensionExemptRoutes = [
  { name: 'Appeal', component: AppealScreen },
  { name: 'CommunityGuidelines', component: CommunityGuidelinesScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'AccountStatus', component: AccountStatusScreen },
  { name: 'BlockedUsers', component: BlockedUsersScreen },
  { name: 'Credits', component: CreditsScreen },
  { name: 'HiddenWords', component: HiddenWordsScreen },
  ...suspensionExemptRoutes,
];

export const restrictedRoutes = [
  { name: 'Restricted', component: RestrictedScreen },
  ...suspensionExemptRoutes,
];
