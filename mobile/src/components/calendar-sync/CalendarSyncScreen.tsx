import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  QueryBoundary,
  RowSkeleton,
  Screen,
  Skeleton,
  SkeletonList,
} from '@/components/ui';
import { useCalendarSync } from '@/services/place-calendar';
import { usePlace } from '@/services/places';

import { ExportSection } from './ExportSection';
import { ImportSection } from './ImportSection';

export function CalendarSyncScreen() {
  const { id: placeId } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation('places');
  const { data: place } = usePlace(placeId);
  const query = useCalendarSync(placeId);
  return (
    <Screen
      header={<BackHeader title={t('sync.title')} subtitle={place?.name} />}
      onRefresh={query.refetch}
    >
      <QueryBoundary
        query={query}
        skeleton={
          <SkeletonList count={2}>
            <Skeleton className="mt-3 h-4 w-40" />
            <Skeleton className="h-3 w-full" />
            <RowSkeleton />
          </SkeletonList>
        }
      >
        {(sync) => (
          <>
            <ImportSection placeId={placeId} feeds={sync.feeds} />
            <ExportSection placeId={placeId} exportUrl={sync.export_url} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
