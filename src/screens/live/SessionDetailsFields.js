import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { MAX_SESSION_TITLE_LENGTH } from '../../../functions/common/liveSessions';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/TextField';
import { confirmAction } from '../../hooks/overlays';
import { useOwnProfile } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import { StartTimeField } from './StartTimeField';

/** `capacity` is the viewer limit, if there is one. */
export function SessionDetailsFields({ details, titleRef, titleError, capacity, onChange }) {
  const navigation = useNavigation();
  const { subPriceCents } = useOwnProfile();

  async function selectExclusive() {
    if (subPriceCents) {
      onChange({ access: 'exclusive' });
      return;
    }
    const isConfirmed = await confirmAction({
      title: 'Set your price first',
      message: 'Exclusive rooms are for subscribers, so you need a monthly price.',
      confirmLabel: 'Set price',
    });
    if (isConfirmed) navigation.navigate('PriceEditor');
  }

  return (
    <View style={styles.fields}>
      <TextField
        ref={titleRef}
        label="Title"
        placeholder="Your topic"
        value={details.title}
        limit={MAX_SESSION_TITLE_LENGTH}
        hint={capacity && `Up to ${capacity} people can join at a time.`}
        error={titleError}
        returnKeyType="done"
        onChangeText={(title) => onChange({ title })}
      />
      <View style={styles.choices}>
        <Chip
          label="Free"
          icon={Globe}
          isSelected={details.access === 'free'}
          onPress={() => onChange({ access: 'free' })}
        />
        <Chip
          label="Exclusive"
          icon={Lock}
          isSelected={details.access === 'exclusive'}
          onPress={selectExclusive}
        />
      </View>
      <StartTimeField
        value={details.scheduledAt}
        onChange={(scheduledAt) => onChange({ scheduledAt })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
