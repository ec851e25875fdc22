import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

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
  /** A keyboard-aware scroll view, for rows that hold inputs. */
  renderScrollComponent?: FlashListProps<Item>['renderScrollComponent'];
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
  ...listProps
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);
  const bottomClearance = useBottomClearance();
  const [listHeight, setListHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const paddingBottom = bottomClearance + spacing.screenMargin;
  const isLoaded = query.data !== undefined;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  // FlashList does not stretch its empty component, so it is given the remaining height.
  const emptyView = (
    <View style={{ minHeight: Math.max(0, listHeight - headerHeight - paddingBottom) }}>
      {isLoaded ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      {isLoaded && footer}
    </View>
  );
  const isPaging = query.isFetchingNextPage || query.isFetchNextPageError;

  return (
    <View className="flex-1" onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}>
      <FlashList
        {...listProps}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        data={items}
        renderItem={({ item, index }) => (
          <RowEntrance index={index}>
            <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>
          </RowEntrance>
        )}
        // The default would keep the old first row in view and hide a new one above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.screenMargin, paddingBottom }}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <View
            className={`gap-3 pt-1 ${header ? 'pb-3' : ''}`}
            onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
          >
            {header}
          </View>
        }
        ListEmptyComponent={emptyView}
        ListFooterComponent={
          items.length > 0 ? (
            <>
              {isPaging && <PageStatus query={query} />}
              {footer}
            </>
          ) : null
        }
      />
    </View>
  );
}
