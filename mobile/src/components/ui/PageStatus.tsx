import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/use-is-online';

import { Button } from './Button';
import type { QueryState } from './QueryBoundary';
import { Spinner } from './Spinner';
import { Text } from './Text';

/** The part of a TanStack infinite query result that a paged list needs. */
export interface PagedQueryState extends QueryState<unknown> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: (options?: { cancelRefetch?: boolean }) => Promise<unknown>;
}

/** Ends a paged list: a spinner, a retry, "Show more", or nothing. */
export function PageStatus({ query }: { query: PagedQueryState }) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  const isLoaded = query.data !== undefined;
  if (isLoaded && !query.hasNextPage) return null;

  if (!isOnline) {
    return (
      <Text variant="caption" color="muted" className="p-4 text-center">
        {t('offline.emptyMessage')}
      </Text>
    );
  }
  if (!isLoaded && (query.isFetching || !query.error)) {
    return (
      <View className="py-4">
        <Spinner />
      </View>
    );
  }

  const hasFailed = !isLoaded || query.isFetchNextPageError;
  return (
    <View className="flex-row flex-wrap items-center justify-center">
      {hasFailed && <Text color="muted">{t('loadError.section')}</Text>}
      <Button
        variant="link"
        size="medium"
        label={t(hasFailed ? 'actions.retry' : 'actions.showMore')}
        loading={query.isFetchingNextPage}
        onPress={() => (isLoaded ? query.fetchNextPage() : query.refetch())}
      />
    </View>
  );
}
