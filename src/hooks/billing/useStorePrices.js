import { useQuery } from '@tanstack/react-query';
import { parseProductId } from '../../../functions/common/storeProducts';
import { getStorePrices } from '../../services/purchaseService';
import { formatCents } from '../../utils/format';

/** `getPrice(productId)` is the store's localized price, or the US list price until the store answers. */
export function useStorePrices(productIds) {
  const query = useQuery({
    queryKey: ['storePrices', productIds],
    queryFn: () => getStorePrices(productIds),
  });
  const getPrice = (productId) =>
    query.data?.[productId] ?? formatCents(parseProductId(productId).priceCents);
  return { pricesQuery: query, getPrice };
}
