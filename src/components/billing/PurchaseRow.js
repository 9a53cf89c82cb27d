import Coins from 'lucide-react-native/icons/coins';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { formatCents, formatDate, formatInteger } from '../../utils/format';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';

export function PurchaseRow({ purchase }) {
  const { kind, credits, creator, amountCents, createdAt, refundedAt } = purchase;
  const content =
    kind === 'love_pack'
      ? { icon: Coins, tone: 'credit', title: `${formatInteger(credits)} loves` }
      : { icon: Star, tone: 'accent', title: creator?.displayName ?? 'Unavailable account' };
  const kindLabel = kind === 'love_pack' ? 'Love pack' : 'Subscription';

  return (
    <ListRow
      {...content}
      {...(refundedAt && { icon: Undo2, tone: 'neutral' })}
      subtitle={`${refundedAt ? 'Refunded' : kindLabel} · ${formatDate(refundedAt ?? createdAt)}`}
      trailing={
        <AppText
          weight="bold"
          color={refundedAt ? 'textMuted' : 'text'}
          style={refundedAt && { textDecorationLine: 'line-through' }}
        >
          {formatCents(amountCents)}
        </AppText>
      }
    />
  );
}
