import Coins from 'lucide-react-native/icons/coins';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { formatCents, formatDate, formatInteger } from '../../utils/format';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';

export function PurchaseRow({ purchase }) {
  const { kind, credits, creator, amountCents, refundedCents } = purchase;
  const content =
    kind === 'love_pack'
      ? { icon: Coins, tone: 'credit', title: `${formatInteger(credits)} loves` }
      : { icon: Star, tone: 'accent', title: creator?.displayName ?? 'Unavailable account' };
  const isFullyRefunded = refundedCents === amountCents;

  return (
    <ListRow
      {...content}
      {...(isFullyRefunded && { icon: Undo2, tone: 'neutral' })}
      subtitle={describePurchase(purchase)}
      trailing={
        <AppText
          weight="bold"
          color={isFullyRefunded ? 'textMuted' : 'text'}
          style={isFullyRefunded && { textDecorationLine: 'line-through' }}
        >
          {formatCents(amountCents)}
        </AppText>
      }
    />
  );
}

function describePurchase({ kind, amountCents, refundedCents, createdAt, refundedAt }) {
  if (!refundedAt) {
    return `${kind === 'love_pack' ? 'Love pack' : 'Subscription'} · ${formatDate(createdAt)}`;
  }
  const refundText =
    refundedCents === amountCents ? 'Refunded' : `${formatCents(refundedCents)} refunded`;
  return `${refundText} · ${formatDate(refundedAt)}`;
}
