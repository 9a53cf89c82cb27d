import { Button } from '../../components/Button';
import { useRestorePurchases } from '../../hooks/billing/useRestorePurchases';

export function RestoreButton({ label = 'Restore purchases' }) {
  const restoreMutation = useRestorePurchases();
  return (
    <Button
      label={label}
      variant="text"
      isCompact
      isLoading={restoreMutation.isPending}
      onPress={() => restoreMutation.mutate()}
    />
  );
}
