import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../components/explore/SearchField';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useSearchSession } from '../../hooks/discovery/useSearchSession';
import { colors } from '../../theme';
import { ExploreOverview } from './ExploreOverview';
import { RecentSearches } from './RecentSearches';
import { SearchResults } from './SearchResults';

/** A search covers the overview, which keeps its interest and scroll position. */
export function ExploreScreen() {
  const search = useSearchSession();

  return (
    <ScreenLayout
      header={
        <SearchField
          isActive={search.isActive}
          value={search.inputText}
          onFocus={search.startSearch}
          onChangeText={search.setInputText}
          onSubmitEditing={search.saveSearch}
          onCancel={search.cancelSearch}
        />
      }
    >
      <View aria-hidden={search.isActive} collapsable={false} style={styles.overview}>
        <ExploreOverview />
      </View>
      {search.isActive && (
        <View style={[StyleSheet.absoluteFill, styles.search]}>
          {search.queryText ? (
            <SearchResults text={search.queryText} onOpenResult={search.saveSearch} />
          ) : (
            <RecentSearches onSelect={search.setInputText} />
          )}
        </View>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  overview: { flex: 1 },
  search: { backgroundColor: colors.background },
});
