import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { parsePriceCents } from '../../../functions/common/price';
import { MAX_SPENDING_LIMIT_CENTS } from '../../../functions/common/storeProducts';
import { AppText } from '../../components/AppText';
import { SpendingCard } from '../../components/billing/SpendingCard';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TextField } from '../../components/TextField';
import { useSaveSpendingLimit } from '../../hooks/billing/useWalletActivity';
import { showToast } from '../../hooks/overlays';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { spacing } from '../../theme';
import { formatAmountInput } from '../../utils/earningsFormat';
import { formatCents } from '../../utils/format';

const PRESET_OPTIONS = [5, 10, 25, 50].map((dollars) => ({
  value: dollars * 100,
  label: `$${dollars}`,
}));

export function SpendingLimitForm({ title, spending }) {
  const navigation = useNavigation();
  const savedText = formatAmountInput(spending.monthlyLimitCents);
  const [text, setText] = useState(savedText);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const saveMutation = useSaveSpendingLimit();
  const allowLeaving = useDiscardConfirmation(text !== savedText);
  const limitCents = parsePriceCents(text);
  const error = getLimitError(limitCents);

  function saveLimit(monthlyLimitCents) {
    saveMutation.mutate(monthlyLimitCents, {
      onSuccess() {
        showToast(monthlyLimitCents === null ? 'Limit removed' : 'Limit saved');
        allowLeaving();
        navigation.goBack();
      },
    });
  }

  function submitForm() {
    setIsErrorShown(true);
    if (!error) saveLimit(limitCents);
  }

  return (
    <ScreenLayout
      title={title}
      isScrollable
      footer={<Button label="Save limit" isLoading={saveMutation.isPending} onPress={submitForm} />}
    >
      <SpendingCard spending={spending} />
      <TextField
        label="Most to spend each month"
        leading={<AppText color="textMuted">$</AppText>}
        placeholder="No limit"
        inputMode="decimal"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitForm}
        error={isErrorShown ? error : undefined}
      />
      <ChipRow
        options={PRESET_OPTIONS}
        value={limitCents}
        onChange={(cents) => setText(formatAmountInput(cents))}
        style={styles.chips}
      />
      <AppText variant="caption" color="textMuted">
        Fondly won’t open the store for a love pack that would take you past your limit. It counts
        packs at their US price, resets on the 1st of each month and doesn’t include subscriptions.
      </AppText>
      {spending.monthlyLimitCents !== null && (
        <Button
          label="Remove limit"
          variant="danger"
          isDisabled={saveMutation.isPending}
          onPress={() => saveLimit(null)}
        />
      )}
    </ScreenLayout>
  );
}

function getLimitError(limitCents) {
  if (limitCents === null) return 'Enter an amount, like 25 or 9.99.';
  if (limitCents > MAX_SPENDING_LIMIT_CENTS) {
    return `The limit can be up to ${formatCents(MAX_SPENDING_LIMIT_CENTS)}.`;
  }
  return undefined;
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.sm },
});
