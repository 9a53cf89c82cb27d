import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { MAX_SEARCH_TEXT_LENGTH } from '../../../functions/common/discovery';
import { colors, sizes, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

export function SearchField({ value, onChangeText, onSubmit }) {
  return (
    <TextField
      label="Search"
      isLabelHidden
      role="searchbox"
      placeholder="Creators, hashtags, topics"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_TEXT_LENGTH}
      value={value}
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      leading={<Search size={sizes.iconMedium} color={colors.textMuted} />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            color="textMuted"
            onPress={() => onChangeText('')}
            style={styles.clear}
          />
        )
      }
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  clear: { marginRight: -spacing.md },
});
