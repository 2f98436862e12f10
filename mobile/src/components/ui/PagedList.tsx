import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../theme';
import { Button, Spinner } from './Button';
import { Loaded, type QueryState } from './Loaded';
import { Skeleton } from './Skeleton';

interface PagedQuery extends QueryState<unknown> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): unknown;
}

interface PagedListProps<Item> extends FlashListProps<Item> {
  query: PagedQuery;
  empty: ReactElement | null;
  skeleton?: ReactElement;
}

/** A virtualised list with pull to refresh, endless paging, and its loading, failed and empty states. */
export function PagedList<Item>({
  query,
  empty,
  skeleton = <Skeleton />,
  contentContainerStyle,
  ...props
}: PagedListProps<Item>) {
  const { colours } = useTheme();
  const [pulled, setPulled] = useState(false);
  const loadMore = () => query.hasNextPage && !query.isFetching && query.fetchNextPage?.();

  async function refresh() {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="none"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, ...StyleSheet.flatten(contentContainerStyle) }}
      refreshControl={<RefreshControl refreshing={pulled} onRefresh={refresh} tintColor={colours.accent} />}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListEmptyComponent={
        <Loaded query={query} skeleton={skeleton}>
          {() => empty}
        </Loaded>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <View style={styles.footer}>
            {query.isFetching ? <Spinner /> : <Button title="Load More" look="bare" onPress={loadMore} />}
          </View>
        ) : null
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of a floating action.
  content: { paddingHorizontal: space.gutter, paddingBottom: 88 },
  footer: { alignItems: 'center', justifyContent: 'center', minHeight: 64 },
});
