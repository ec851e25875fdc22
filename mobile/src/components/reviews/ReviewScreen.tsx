import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  EmptyState,
  QueryBoundary,
  Screen,
  Skeleton,
  SkeletonList,
} from '@/components/ui';
import { useBooking, type Booking } from '@/services/bookings';
import { useCurrentUser } from '@/services/me';

import { ReviewForm } from './ReviewForm';

function ReviewUnavailable({ booking }: { booking: Booking }) {
  const { t } = useTranslation('reviews');
  const { data: user } = useCurrentUser();
  const hasReviewed = booking.reviews.some((review) => review.author_id === user?.id);
  const reason = hasReviewed ? 'written' : 'closed';
  return (
    <EmptyState
      illustration="reviews"
      title={t(`form.${reason}.title`)}
      message={t(`form.${reason}.message`)}
      action={{
        label: t('form.viewBooking'),
        onPress: () => router.dismissTo(`/bookings/${booking.id}`),
      }}
    />
  );
}

export function ReviewScreen() {
  const { t } = useTranslation('reviews');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBooking(id);

  if (query.data?.allowed_actions.includes('review')) {
    return <ReviewForm booking={query.data} onSent={() => router.dismissTo(`/bookings/${id}`)} />;
  }
  return (
    <Screen header={<BackHeader title={t('form.title')} />} onRefresh={query.refetch}>
      <QueryBoundary
        query={query}
        skeleton={
          <SkeletonList>
            <Skeleton className="h-64 rounded-card" />
            <Skeleton className="h-32 rounded-input" />
          </SkeletonList>
        }
      >
        {(booking) => <ReviewUnavailable booking={booking} />}
      </QueryBoundary>
    </Screen>
  );
}
