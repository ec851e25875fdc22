import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { spacing } from '@/theme';

import { PageStatus, type PagedQueryState } from './PageStatus';
import { QueryFallback } from './QueryBoundary';
import { RowEntrance } from './RowEntrance';
import { useBottomClearance } from './use-bottom-clearance';
import { useRefreshControl } from './use-refresh-control';

interface PagedListProps<Item> {
  query: PagedQueryState;
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  keyExtractor: (item: Item) => string;
  getItemType?: (item: Item) => string;
  skeleton: ReactNode;
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  gap?: number;
  /** Replaces `query.refetch` when a pull must refresh more than the list. */
  onRefresh?: () => Promise<unknown>;
  testID?: string;
}

/** A virtualised list with pull to refresh, paging, and loading, error and empty states. */
export function PagedList<Item>({
  query,
  items,
  renderItem,
  skeleton,
  empty,
  header,
  footer,
  gap = spacing.rowGap,
  onRefresh = query.refetch,
  testID,
  ...listProps
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);
  const bottomClearance = useBottomClearance();
  const scrollProps = {
    testID,
    refreshControl,
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
  } as const;
  const contentPadding = {
    paddingTop: 4,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: bottomClearance + spacing.screenMargin,
  };
  const headerView = header ? <View className="gap-3 pb-3">{header}</View> : null;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  // FlashList cannot stretch its empty component, and these states are centred on the screen.
  if (items.length === 0) {
    const isLoaded = query.data !== undefined;
    return (
      <ScrollView {...scrollProps} contentContainerStyle={{ ...contentPadding, flexGrow: 1 }}>
        {headerView}
        {isLoaded ? empty : <QueryFallback query={query} skeleton={skeleton} />}
        {isLoaded && footer}
      </ScrollView>
    );
  }

  return (
    <FlashList
      {...scrollProps}
      {...listProps}
      data={items}
      renderItem={({ item, index }) => (
        <RowEntrance index={index}>
          <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>
        </RowEntrance>
      )}
      // The default would keep the old first row in view and hide a new one above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={headerView}
      ListFooterComponent={
        <>
          {(query.isFetchingNextPage || query.isFetchNextPageError) && <PageStatus query={query} />}
          {footer}
        </>
      }
    />
  );
}
