import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  QueryFallback,
  RowSkeleton,
  Screen,
  Skeleton,
  SkeletonList,
} from '@/components/ui';
import { useBooking } from '@/services/bookings';

import { BookingDetail } from './BookingDetail';

export function BookingScreen() {
  const { t } = useTranslation('bookings');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBooking(id);

  if (query.data) return <BookingDetail booking={query.data} onRefresh={query.refetch} />;
  return (
    <Screen header={<BackHeader title={t('detail.title')} />}>
      <QueryFallback
        query={query}
        skeleton={
          <SkeletonList>
            <Skeleton className="h-28 rounded-card" />
            <Skeleton className="h-7 w-2/3" />
            <Skeleton className="h-16 rounded-input" />
            <RowSkeleton />
            <RowSkeleton />
          </SkeletonList>
        }
      />
    </Screen>
  );
}
