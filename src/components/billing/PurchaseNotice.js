import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { getErrorMessage } from '../../utils/errorMessages';
import { Notice } from '../Notice';

const NOTICES_BY_STATUS = {
  slow: {
    icon: Clock,
    title: 'Waiting for the store',
    message: 'You can close this. Your purchase will still go through.',
  },
  cancelled: { icon: Info, title: 'Purchase cancelled', message: 'You weren’t charged.' },
  pending: {
    icon: Clock,
    tone: 'credit',
    title: 'Payment pending',
    message: 'The store is waiting for approval. Your purchase arrives as soon as it’s paid.',
  },
  unverified: {
    icon: Clock,
    tone: 'credit',
    title: 'Confirming your payment',
    message:
      'Your payment is safe. We’ll finish up automatically, so there’s no need to pay again.',
  },
  ended: {
    icon: Info,
    title: 'This purchase is no longer active',
    message: 'It was refunded, or the subscription is no longer available.',
  },
};

/** Explains the state of a `usePurchase` mutation. */
export function PurchaseNotice({ purchase: { error, isSlow, data: status } }) {
  if (error) return <Notice icon={CircleAlert} tone="danger" message={getErrorMessage(error)} />;
  const notice = NOTICES_BY_STATUS[isSlow ? 'slow' : status];
  return notice ? <Notice {...notice} /> : null;
}
