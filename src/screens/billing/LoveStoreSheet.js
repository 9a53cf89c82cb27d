import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { exceedsSpendingLimit, LOVE_PACKS } from '../../../functions/common/storeProducts';
import { CreditBalanceCard } from '../../components/billing/CreditBalanceCard';
import { LovePackTile } from '../../components/billing/LovePackTile';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SheetLayout } from '../../components/SheetLayout';
import { useBuyLovePack } from '../../hooks/billing/usePurchase';
import { useStorePrices } from '../../hooks/billing/useStorePrices';
import { useSpending } from '../../hooks/billing/useWalletActivity';
import { useAvailableCredits } from '../../hooks/useWallet';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatInteger } from '../../utils/format';
import { PurchaseButton } from './PurchaseButton';
import { PurchaseTerms } from './PurchaseTerms';

const PRODUCT_IDS = LOVE_PACKS.map(({ productId }) => productId);

export function LoveStoreSheet({ navigation }) {
  const [pack, setPack] = useState(LOVE_PACKS[0]);
  const credits = useAvailableCredits();
  const { data: spending } = useSpending();
  const { pricesQuery, getPrice } = useStorePrices(PRODUCT_IDS);
  const purchase = useBuyLovePack();
  // The server checks the limit again before the store opens.
  const isOverLimit = spending && exceedsSpendingLimit(spending, pack.priceCents);

  return (
    <SheetLayout title="Love Store">
      <CreditBalanceCard credits={credits} />
      <View role="radiogroup" aria-label="Love packs" style={styles.packs}>
        {LOVE_PACKS.map((candidate, index) => (
          <LovePackTile
            key={candidate.productId}
            credits={candidate.credits}
            price={getPrice(candidate.productId)}
            coinCount={index + 1}
            isSelected={candidate === pack}
            isDisabled={purchase.isPending}
            onPress={() => setPack(candidate)}
          />
        ))}
      </View>
      {isOverLimit && !purchase.isPending ? (
        <>
          <Notice
            icon={Gauge}
            tone="credit"
            message={getErrorMessage({ reason: 'spending-limit-reached', details: spending })}
          />
          <Button
            label="Review my limit"
            variant="secondary"
            onPress={() => navigation.replace('SpendingLimit')}
          />
        </>
      ) : (
        <PurchaseButton
          label={`Get ${formatInteger(pack.credits)} loves for ${getPrice(pack.productId)}`}
          purchase={purchase}
          pricesQuery={pricesQuery}
          onPress={() => purchase.mutate(pack.productId)}
        />
      )}
      <PurchaseTerms text="Each love pays a creator 1¢ and never expires.">
        <Button
          label="Wallet"
          variant="text"
          isCompact
          onPress={() => navigation.popTo('Wallet')}
        />
      </PurchaseTerms>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  packs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
