import { Button } from '../../components/Button';
import { useRestorePurchases } from '../../hooks/billing/useRestorePurchases';

export function RestoreButton({ label = 'Restore purchases' }) {
  const restore = useRestorePurchases();
  return (
    <Button
      label={label}
      variant="text"
      isCompact
      isLoading={restore.isPending}
      onPress={() => restore.mutate()}
    />
  );
}
