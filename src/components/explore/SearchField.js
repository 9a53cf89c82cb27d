import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { MAX_SEARCH_TEXT_LENGTH } from '../../../functions/common/discovery';
import { colors, sizes, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

/** While `isActive`, a button that calls `onCancel` replaces the search symbol. */
export function SearchField({ isActive, onCancel, ...fieldProps }) {
  const { value, onChangeText } = fieldProps;
  return (
    <TextField
      label="Search"
      isLabelHidden
      role="searchbox"
      placeholder="Search Fondly"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_TEXT_LENGTH}
      leading={
        isActive ? (
          <IconButton
            icon={ArrowLeft}
            label="Cancel search"
            onPress={onCancel}
            style={styles.cancel}
          />
        ) : (
          <Search size={sizes.iconMedium} color={colors.textMuted} />
        )
      }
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
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  // Takes the width of the symbol that it replaces, so that the text does not shift.
  cancel: { marginHorizontal: (sizes.iconMedium - sizes.touchTarget) / 2 },
  clear: { marginRight: -spacing.md },
});
