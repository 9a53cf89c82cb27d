import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { PurchaseNotice } from '../../components/billing/PurchaseNotice';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../hooks/useConnection';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';

/** The button of a purchase sheet, under the reason why it is disabled or the purchase's outcome. */
export function PurchaseButton({ label, purchase, pricesQuery, onPress }) {
  const isOnline = useIsOnline();
  const { error: storeError, isSuccess: hasPrices } = pricesQuery;
  const canRetryStore = isOnline && storeError && storeError.reason !== 'billing-unavailable';
  const isAwaitingStore = purchase.data === 'pending' || purchase.data === 'unverified';

  return (
    <View aria-live="polite" style={styles.container}>
      {!isOnline && <Notice icon={WifiOff} message="You’re offline. Reconnect to buy." />}
      {storeError && <Notice icon={Store} tone="credit" message={getErrorMessage(storeError)} />}
      <PurchaseNotice purchase={purchase} />
      {canRetryStore ? (
        <Button label="Retry" variant="secondary" onPress={() => pricesQuery.refetch()} />
      ) : (
        <Button
          label={label}
          isLoading={purchase.isPending || pricesQuery.isLoading}
          isDisabled={!isOnline || !hasPrices || isAwaitingStore}
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md } });
