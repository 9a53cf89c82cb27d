import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { PressableScale } from '../../components/PressableScale';
import {
  clearRecentSearches,
  removeRecentSearch,
  useRecentSearches,
} from '../../hooks/discovery/useExplore';
import { sizes, spacing } from '../../theme';

export function RecentSearches({ onSelect }) {
  const texts = useRecentSearches();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {texts.length === 0 ? (
        <EmptyView
          icon={Search}
          tone="neutral"
          title="Creators, hashtags and topics"
          message="Start with @ for creators only, or with # for hashtags."
        />
      ) : (
        <View style={styles.row}>
          <AppText variant="overline" color="textMuted" role="heading" style={styles.fill}>
            Recent searches
          </AppText>
          <Button
            label="Clear"
            aria-label="Clear recent searches"
            variant="text"
            isCompact
            onPress={clearRecentSearches}
          />
        </View>
      )}
      {texts.map((text) => (
        <View key={text} style={styles.row}>
          <PressableScale onPress={() => onSelect(text)} style={styles.search}>
            <IconTile icon={Clock} tone="neutral" />
            <AppText weight="bold" align="left" numberOfLines={1} style={styles.fill}>
              {text}
            </AppText>
          </PressableScale>
          <IconButton
            icon={X}
            label={`Remove “${text}” from recent searches`}
            color="textMuted"
            onPress={() => removeRecentSearch(text)}
            style={styles.remove}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.gutter },
  fill: { flex: 1 },
  search: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  remove: { marginRight: spacing.sm },
});
