import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Gavel from 'lucide-react-native/icons/gavel';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { GUIDELINES } from '../../../functions/common/moderation';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { EmptyView } from '../../components/EmptyView';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useAuditLog } from '../../hooks/safety/useModeration';
import { formatDateTime } from '../../utils/format';

const ACTIONS = {
  removal: { icon: Gavel, tone: 'accent', verb: 'Removed content from' },
  suspension: { icon: Gavel, tone: 'accent', verb: 'Suspended' },
  sessionEnd: { icon: Gavel, tone: 'accent', verb: 'Ended the room of' },
  appealRejection: { icon: Gavel, tone: 'neutral', verb: 'Declined the appeal of' },
  dismissal: { icon: Check, tone: 'neutral', verb: 'Dismissed reports about' },
  reversal: { icon: Undo2, tone: 'earnings', verb: 'Reversed a decision about' },
  mediaAccess: { icon: Eye, tone: 'neutral', verb: 'Viewed media from' },
  payoutPaid: { icon: Banknote, tone: 'earnings', verb: 'Paid the payout of' },
  payoutRejected: { icon: Banknote, tone: 'neutral', verb: 'Rejected the payout of' },
  roleGrant: { icon: KeyRound, tone: 'credit', verb: 'Gave the moderator role to' },
  roleRevocation: { icon: KeyRound, tone: 'credit', verb: 'Took the moderator role from' },
};

const describeUser = (user) => (user ? `@${user.handle}` : 'a deleted account');

export function AuditLogScreen({ navigation }) {
  const logQuery = useAuditLog();

  function renderEntry({ item }) {
    const { action, user, moderator, isByOperator, reason, caseId, createdAt } = item;
    const { icon, tone, verb } = ACTIONS[action];
    const byline = `By ${isByOperator ? 'the operator' : describeUser(moderator)} · ${formatDateTime(createdAt)}`;
    return (
      <ListRow
        icon={icon}
        tone={tone}
        title={`${verb} ${describeUser(user)}`}
        subtitle={reason ? `${GUIDELINES[reason].title}\n${byline}` : byline}
        onPress={caseId && (() => navigation.navigate('ModerationCase', { caseId }))}
      />
    );
  }

  return (
    <ScreenLayout title="Audit log">
      <PagedList
        query={logQuery}
        skeleton={<CardsSkeleton heights={[66, 66, 66, 66, 66]} />}
        renderItem={renderEntry}
        emptyView={
          <EmptyView
            icon={ScrollText}
            title="Nothing logged yet"
            message="Every staff action is recorded here."
          />
        }
      />
    </ScreenLayout>
  );
}
