import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { Button } from './Button';
import { PullToRefresh } from './PullToRefresh';
import { QueryPlaceholder } from './QueryPlaceholder';

/** Renders a `usePagedQuery` with its states, pull to refresh and endless paging. */
export function PagedList({
  query,
  emptyView,
  skeleton,
  ItemSeparatorComponent = RowSeparator,
  contentContainerStyle,
  ...listProps
}) {
  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage();
  }

  return (
    <FlashList
      data={query.data ?? []}
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={ItemSeparatorComponent}
      ListEmptyComponent={
        query.data ? emptyView : <QueryPlaceholder query={query} skeleton={skeleton} />
      }
      ListFooterComponent={renderFooter(query)}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      refreshControl={<PullToRefresh onRefresh={query.refresh} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...styles.content, ...contentContainerStyle }}
      {...listProps}
    />
  );
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

function renderFooter(query) {
  if (query.isFetchingNextPage)
    return <ActivityIndicator color={colors.accent} style={styles.footer} />;
  if (!query.hasNextPage || query.isFetching || query.isPaused) return null;
  const label = query.isFetchNextPageError ? 'Couldn’t load more. Retry' : 'Show more';
  return <Button label={label} variant="text" onPress={() => query.fetchNextPage()} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  separator: { height: spacing.sm },
  footer: { padding: spacing.lg },
});
