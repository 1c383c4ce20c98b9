import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, View } from 'react-native';

import { Button } from '@/components/Button';
import { QueryErrorState } from '@/components/QueryErrorState';
import { useBottomPaddingPt } from '@/components/Screen';
import { SkeletonList } from '@/components/SkeletonList';
import { colors, GUTTER_PT } from '@/constants/theme';

const INITIAL_ROW_COUNT = 6;
const RENDER_WINDOW_SCREEN_COUNT = 7;

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<unknown>;
  /** Undefined while `query` is loading or after it has failed. */
  items: Item[] | undefined;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** Follows the last page. */
  footer?: ReactElement;
}

/** A virtualized list over a paginated query, with its loading, error and empty states. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  emptyState,
  footer,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const bottomPaddingPt = useBottomPaddingPt();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function renderEmptyList(): ReactElement {
    if (items) return query.hasNextPage ? <View /> : emptyState;
    return query.isError ? <QueryErrorState query={query} /> : <SkeletonList rowCount={4} />;
  }

  function renderFooter(): ReactElement | undefined {
    if (!query.hasNextPage) return items?.length ? footer : undefined;
    return (
      <Button
        variant="secondary"
        label={t('games.list.showMore')}
        isLoading={query.isFetching}
        onPress={loadNextPage}
      />
    );
  }

  return (
    <FlatList
      testID="game-list"
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View className="pb-3">{renderItem(item)}</View>}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SCREEN_COUNT}
      // After a failure, only the footer's button retries.
      onEndReached={query.isError ? undefined : loadNextPage}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={renderFooter()}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.textMuted}
          colors={[colors.primaryBorder]}
          onRefresh={() => void refreshList()}
        />
      }
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: GUTTER_PT, paddingBottom: bottomPaddingPt }}
    />
  );
}
