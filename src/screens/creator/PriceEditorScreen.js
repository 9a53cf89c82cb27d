import { useState } from 'react';
import {
  getNearestTiers,
  parsePriceCents,
  PRICE_TIERS_CENTS,
  validatePrice,
} from '../../../functions/common/price';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { PriceBreakdown } from '../../components/creator/PriceBreakdown';
import { PriceTierGrid } from '../../components/creator/PriceTierGrid';
import { QueryView } from '../../components/QueryView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { useDashboard, useSetSubscriptionPrice } from '../../hooks/creator/useEarnings';
import { showToast } from '../../hooks/overlays';
import { useOwnProfile } from '../../hooks/useAccount';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { formatAmountInput } from '../../utils/earningsFormat';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatCents } from '../../utils/format';

export function PriceEditorScreen({ navigation }) {
  const { subPriceCents } = useOwnProfile();
  const dashboardQuery = useDashboard();
  const priceUpdate = useSetSubscriptionPrice();
  const [priceText, setPriceText] = useState(formatAmountInput(subPriceCents));
  const [shownReason, setShownReason] = useState(null);

  const priceCents = parsePriceCents(priceText);
  const reason = priceCents === null ? 'price-unreadable' : validatePrice(priceCents);
  const isChanged = priceText.trim() !== '' && (reason !== null || priceCents !== subPriceCents);
  const allowLeaving = useDiscardConfirmation(isChanged);

  function changePriceText(text) {
    setPriceText(text);
    setShownReason(null);
  }

  function savePrice() {
    setShownReason(reason);
    if (reason || priceUpdate.isPending) return;
    priceUpdate.mutate(priceCents, {
      onSuccess() {
        showToast(`Your price is now ${formatCents(priceCents)} a month.`);
        allowLeaving();
        navigation.goBack();
      },
    });
  }

  const renderTiers = (title, tiersCents, rates) => (
    <Section title={title}>
      <PriceTierGrid
        tiersCents={tiersCents}
        selectedCents={priceCents}
        rates={rates}
        onSelect={(tierCents) => changePriceText(formatAmountInput(tierCents))}
      />
    </Section>
  );

  return (
    <ScreenLayout
      title="Subscription price"
      isScrollable
      footer={
        <Button
          label="Save price"
          isDisabled={!isChanged}
          isLoading={priceUpdate.isPending}
          onPress={savePrice}
        />
      }
    >
      <TextField
        label="Monthly price"
        placeholder="4.99"
        inputMode="decimal"
        leading={<AppText variant="button">$</AppText>}
        trailing={<AppText color="textMuted">a month</AppText>}
        hint={
          subPriceCents
            ? 'A new price is for new subscribers. Current ones keep theirs.'
            : 'Subscribers unlock your exclusive posts, stories and rooms.'
        }
        error={shownReason && getErrorMessage({ reason: shownReason })}
        value={priceText}
        onChangeText={changePriceText}
        onSubmitEditing={savePrice}
      />
      <QueryView query={dashboardQuery} skeleton={<CardsSkeleton heights={[120, 68, 68, 68]} />}>
        {({ rates }) => (
          <>
            {!reason && <PriceBreakdown priceCents={priceCents} rates={rates} />}
            {reason === 'price-not-a-tier' &&
              renderTiers('Closest prices', getNearestTiers(priceCents), rates)}
            {renderTiers('All prices', PRICE_TIERS_CENTS, rates)}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
