import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList } from '@/components/ui';
import { useInbox, type InboxFilters, type InboxRequest, type InboxStatus } from '@/services/inbox';
import { flattenPages } from '@/services/pagination';
import { usePlaceCounts } from '@/services/places';
import { invalidateResources } from '@/services/query-client';
import { haptics } from '@/theme';

import { InboxCard } from './InboxCard';
import { InboxFilterBar } from './InboxFilterBar';
import { InboxSkeleton } from './InboxSkeleton';
import { PassSelectionBar } from './PassSelectionBar';

interface RequestListProps {
  status: InboxStatus;
  filters: InboxFilters;
  onFiltersChange: (filters: InboxFilters) => void;
}

function EmptyInbox({ status, filters, onFiltersChange }: RequestListProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const { data: counts, isLoading } = usePlaceCounts();
  const hasNoActivePlace = counts?.active_count === 0;

  if (isLoading) return <InboxSkeleton />;
  if (hasNoActivePlace && counts.paused_count === 0) {
    return (
      <EmptyState
        illustration="places"
        title={t('empty.noPlaces.title')}
        message={t('empty.noPlaces.message')}
        action={{
          label: t('common:actions.addPlace'),
          icon: Plus,
          onPress: () => router.push('/places/new'),
        }}
      />
    );
  }
  if (hasNoActivePlace) {
    return (
      <EmptyState
        illustration="places"
        title={t('empty.paused.title', { count: counts.paused_count })}
        message={t('empty.paused.message')}
        action={{ label: t('empty.paused.action'), onPress: () => router.navigate('/places') }}
      />
    );
  }
  if (filters.placeId) {
    return (
      <EmptyState
        illustration="search"
        title={t('empty.filtered.title')}
        message={t('empty.filtered.message')}
        action={{
          label: t('empty.filtered.action'),
          onPress: () => onFiltersChange({ ...filters, placeId: null }),
        }}
      />
    );
  }
  return (
    <EmptyState
      illustration="inbox"
      title={t(`empty.${status}.title`)}
      message={t(`empty.${status}.message`)}
    />
  );
}

export function RequestList(props: RequestListProps) {
  const { status, filters, onFiltersChange } = props;
  const query = useInbox(status, filters);
  const entries = flattenPages(query.data);
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const canStartSelecting = status === 'new' && entries.length > 0 && selectedIds === null;
  const hasFilterBar = entries.length > 0 || query.isPending || filters.placeId !== null;

  function toggleSelection(requestId: string) {
    const currentIds = selectedIds ?? [];
    haptics.select();
    setSelectedIds(
      currentIds.includes(requestId)
        ? currentIds.filter((id) => id !== requestId)
        : [...currentIds, requestId],
    );
  }

  function renderEntry(entry: InboxRequest) {
    const requestId = entry.request_id;
    return (
      <InboxCard
        entry={entry}
        status={status}
        isSelected={selectedIds?.includes(requestId)}
        onPress={() =>
          selectedIds ? toggleSelection(requestId) : router.push(`/respond/${requestId}`)
        }
        onLongPress={canStartSelecting ? () => toggleSelection(requestId) : undefined}
      />
    );
  }

  return (
    <>
      {hasFilterBar && (
        <InboxFilterBar
          filters={filters}
          onChange={onFiltersChange}
          onStartSelecting={canStartSelecting ? () => setSelectedIds([]) : undefined}
        />
      )}
      <PagedList
        key={`${filters.sort}:${filters.placeId}`}
        query={query}
        items={entries}
        keyExtractor={(entry) => entry.request_id}
        renderItem={renderEntry}
        onRefresh={() => invalidateResources('inbox', 'badges')}
        skeleton={<InboxSkeleton />}
        empty={<EmptyInbox {...props} />}
      />
      {selectedIds && (
        <PassSelectionBar
          // A selected request can close, or be filtered out, and must then not be passed unseen.
          requestIds={entries
            .map((entry) => entry.request_id)
            .filter((id) => selectedIds.includes(id))}
          onDone={() => setSelectedIds(null)}
        />
      )}
    </>
  );
}
