import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { Button } from './Button';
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
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await query.refresh();
    setIsRefreshing(false);
  }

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
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && !query.isPaused}
          onRefresh={refreshList}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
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
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  separator: { height: spacing.sm },
  footer: { padding: spacing.lg },
});
