import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { IconButton } from './IconButton';

export function BackButton(props) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label="Back"
      variant="surface"
      onPress={() => navigation.goBack()}
      {...props}
    />
  );
}
