import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { EmptyView } from '../../components/EmptyView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SanctionList } from './SanctionList';

export function AccountStatusScreen({ navigation }) {
  return (
    <ScreenLayout title="Account status">
      <SanctionList
        emptyView={
          <EmptyView
            icon={ShieldCheck}
            tone="earnings"
            title="You’re in good standing"
            message="Nothing of yours has been removed. We never limit your reach."
            actionLabel="Read the guidelines"
            onAction={() => navigation.navigate('CommunityGuidelines')}
          />
        }
      />
    </ScreenLayout>
  );
}
