import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { formatCents, formatDateTime } from '../../utils/format';
import { Notice } from '../Notice';

/** `assessment` is null until the first scan of the payout's earnings has finished. */
export function PayoutRiskNotice({ assessment }) {
  if (!assessment)
    return <Notice message="Checking for refunded purchases. Pull down to refresh." />;

  const { refundedAccountCents, assessedAt } = assessment;
  const hasRefunds = refundedAccountCents > 0;
  return (
    <Notice
      icon={hasRefunds ? ShieldAlert : ShieldCheck}
      tone={hasRefunds ? 'credit' : 'earnings'}
      title={`${formatCents(refundedAccountCents)} from accounts with refunds`}
      message={`Checked ${formatDateTime(assessedAt)}`}
    />
  );
}
