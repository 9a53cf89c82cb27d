import { StyleSheet, View } from 'react-native';
import { INTERESTS } from '../../functions/common/interests';
import { MAX_INTEREST_COUNT } from '../../functions/common/limits';
import { spacing } from '../theme';
import { INTEREST_ICONS } from '../theme/interestIcons';
import { capitalizeWord } from '../utils/format';
import { Chip } from './Chip';

export function InterestPicker({ interests, onChange }) {
  const isFull = interests.length >= MAX_INTEREST_COUNT;
  return (
    <View style={styles.chips}>
      {INTERESTS.map((interest) => {
        const isSelected = interests.includes(interest);
        const otherInterests = interests.filter((other) => other !== interest);
        return (
          <Chip
            key={interest}
            label={capitalizeWord(interest)}
            icon={INTEREST_ICONS[interest]}
            isSelected={isSelected}
            isDisabled={isFull && !isSelected}
            onPress={() => onChange(isSelected ? otherInterests : [...interests, interest])}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
