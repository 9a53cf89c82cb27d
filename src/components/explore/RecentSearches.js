import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { truncateText } from '../../../functions/common/text';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ChipRow } from '../ChipRow';

const MAX_LABEL_LENGTH = 30;

export function RecentSearches({ texts, onSelect, onClear }) {
  if (texts.length === 0) return null;

  const options = texts.map((text) => ({
    value: text,
    label: truncateText(text, MAX_LABEL_LENGTH),
    icon: Clock,
  }));
  return (
    <View>
      <View style={styles.header}>
        <AppText variant="overline" color="textMuted" role="heading">
          Recent searches
        </AppText>
        <Button
          label="Clear"
          aria-label="Clear recent searches"
          variant="text"
          isCompact
          onPress={onClear}
        />
      </View>
      <ChipRow options={options} onChange={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.gutter,
  },
});
