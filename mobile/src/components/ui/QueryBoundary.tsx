import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/use-is-online';
import { hasErrorStatus } from '@/services/api-error';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';

/** The part of a TanStack Query result that decides which state shows. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton: ReactNode;
}

/** What shows while `query` has no data: its skeleton, or the reason why it cannot load. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

  if (hasErrorStatus(query.error, 404)) {
    return (
      <EmptyState
        illustration="search"
        title={t('loadError.notFoundTitle')}
        message={t('loadError.notFoundMessage')}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        illustration="offline"
        title={t('offline.emptyTitle')}
        message={t('offline.emptyMessage')}
      />
    );
  }
  if (query.error && !query.isFetching) return <ErrorState onRetry={query.refetch} />;
  return skeleton;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the data. Cached data outlasts a failed refetch, unless it was a 404. */
export function QueryBoundary<Data>({ query, skeleton, children }: QueryBoundaryProps<Data>) {
  if (query.data === undefined || hasErrorStatus(query.error, 404)) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return children(query.data);
}
