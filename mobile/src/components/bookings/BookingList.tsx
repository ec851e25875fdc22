import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PictureCardSkeleton } from '@/components/offers/PictureCardSkeleton';
import { ReviewPrompts } from '@/components/reviews/ReviewPrompts';
import {
  EmptyState,
  PagedList,
  RowSkeleton,
  SectionHeader,
  SkeletonList,
  type ButtonProps,
} from '@/components/ui';
import {
  useBookings,
  useBookingsAwaitingReview,
  type BookingGroup,
  type BookingSummary,
} from '@/services/bookings';
import { flattenPages } from '@/services/pagination';
import type { Role } from '@/stores/role';

import { isCurrentStay } from './booking-display';
import { BookingCard, TripCard } from './BookingCard';
import { BookingGroupTabs } from './BookingGroupTabs';

interface BookingListProps {
  role: Role;
  /** Offered when there is no confirmed booking. */
  emptyAction?: ButtonProps;
}

/** Returns the section that starts at `index`. A list without a current stay has no sections. */
function findSectionStart(index: number, currentStayCount: number) {
  if (currentStayCount === 0) return null;
  if (index === 0) return 'current';
  return index === currentStayCount ? 'upcoming' : null;
}

/** A traveller's trips or a host's bookings, by group, under the stays that wait for a review. */
export function BookingList({ role, emptyAction }: BookingListProps) {
  const { t } = useTranslation('bookings');
  const [group, setGroup] = useState<BookingGroup>('confirmed');
  const query = useBookings(role, group);
  const promptQuery = useBookingsAwaitingReview(role);
  const bookings = flattenPages(query.data);
  const currentStayCount = bookings.filter(isCurrentStay).length;
  const isConfirmed = group === 'confirmed';
  const promptedBookings = (isConfirmed && promptQuery.data) || [];
  const hasPictureCards = role === 'traveller' && isConfirmed;
  const ItemCard = hasPictureCards ? TripCard : BookingCard;

  function renderBooking(booking: BookingSummary, index: number) {
    const section = findSectionStart(index, currentStayCount);
    return (
      <View className="gap-3">
        {section && <SectionHeader title={t(`sections.${section}`)} />}
        <ItemCard booking={booking} />
      </View>
    );
  }

  return (
    <>
      <BookingGroupTabs value={group} onChange={setGroup} />
      <PagedList
        key={group}
        query={query}
        items={bookings}
        keyExtractor={(booking) => booking.id}
        renderItem={renderBooking}
        onRefresh={() => Promise.all([query.refetch(), promptQuery.refetch()])}
        header={promptedBookings.length > 0 && <ReviewPrompts bookings={promptedBookings} />}
        skeleton={
          <SkeletonList count={hasPictureCards ? 2 : 4}>
            {hasPictureCards ? <PictureCardSkeleton /> : <RowSkeleton />}
          </SkeletonList>
        }
        empty={
          <EmptyState
            illustration="trips"
            title={t(`empty.${role}.${group}.title`)}
            message={t(`empty.${role}.${group}.message`)}
            action={isConfirmed ? emptyAction : undefined}
          />
        }
      />
    </>
  );
}
