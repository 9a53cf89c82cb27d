import { splitSubscriptionPrice } from '../../../functions/common/revenueShare';
import { formatBasisPoints } from '../../utils/earningsFormat';
import { Card } from '../Card';
import { AmountRow } from './AmountRow';

export function PriceBreakdown({ priceCents, rates }) {
  const { storeFeeCents, platformFeeCents, amountCents } = splitSubscriptionPrice(
    priceCents,
    rates,
  );
  return (
    <Card>
      <AmountRow
        label={`App store fee (${formatBasisPoints(rates.storeFeeBasisPoints)})`}
        cents={storeFeeCents}
      />
      <AmountRow label="Fondly fee" cents={platformFeeCents} />
      <AmountRow label="You get per subscriber" cents={amountCents} isTotal />
    </Card>
  );
}
