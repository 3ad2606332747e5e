import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, spacing } from '../theme/metrics';
import { QueryContent } from './QueryContent';

/**
 * A virtualized list of the cards of `query`, with its loading and error states. For a paged
 * query it loads the next page near the end.
 */
export function CardList({
  query,
  items = query.data,
  getKey = (item) => item.id,
  renderItem,
  header,
  skeleton,
  emptyState,
  bottomPadding,
}) {
  const insets = useSafeAreaInsets();
  const paddingBottom = bottomPadding ?? insets.bottom + spacing.xl;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryContent>
      }
      onEndReached={loadNextPage}
      initialNumToRender={8}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
  header: { gap: 10 },
});
