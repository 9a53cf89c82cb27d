import { useNavigation } from '@react-navigation/native';
import { CreditPill } from '../../components/CreditPill';
import { useAvailableCredits } from '../../hooks/useWallet';

export function CreditBalance() {
  const navigation = useNavigation();
  const credits = useAvailableCredits();
  return <CreditPill credits={credits} onPress={() => navigation.navigate('LoveStore')} />;
}
