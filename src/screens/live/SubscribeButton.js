import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { Button } from '../../components/Button';
import { formatCents } from '../../utils/format';

export function SubscribeButton({ host: { id, subPriceCents } }) {
  const navigation = useNavigation();
  return (
    <Button
      label={subPriceCents ? `Subscribe · ${formatCents(subPriceCents)}/month` : 'Subscribe'}
      icon={Lock}
      variant="credit"
      onPress={() => navigation.navigate('Subscribe', { creatorId: id })}
    />
  );
}
