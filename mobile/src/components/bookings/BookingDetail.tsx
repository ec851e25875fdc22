import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlaceCover } from '@/components/illustrations';
import { RepostBar } from '@/components/requests/RepostBar';
import { OwnReviewCard } from '@/components/reviews/OwnReviewCard';
import { SafetySheet } from '@/components/safety/SafetySheet';
import {
  ActionBar,
  BackHeader,
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { addDays, formatFullDate, formatWeekdayDate } from '@/lib/dates';
import { getHoursUntil } from '@/lib/instants';
import type { Booking } from '@/services/bookings';

import { getOtherSide } from './booking-display';
import {
  ArrivalCard,
  BookingHeading,
  CancellationNotice,
  GuestCard,
  PriceCard,
  StayDates,
} from './BookingSections';
import { CancelBookingSheet } from './CancelBookingSheet';
import { ContactCard } from './ContactCard';

interface BookingProps {
  booking: Booking;
}

function SafetyButton({ booking }: BookingProps) {
  const { t } = useTranslation('bookings');
  const [isSafetyOpen, setIsSafetyOpen] = useState(false);
  const otherSide = getOtherSide(booking);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('detail.safety')}
        onPress={() => setIsSafetyOpen(true)}
      />
      <SafetySheet
        visible={isSafetyOpen}
        onClose={() => setIsSafetyOpen(false)}
        subject={
          booking.role === 'host'
            ? { type: 'user', id: otherSide.id }
            : { type: 'place', id: booking.place_id }
        }
        user={otherSide}
      />
    </>
  );
}

function ContactSection({ booking }: BookingProps) {
  const { t } = useTranslation('bookings');
  const now = useNow();
  const { contact } = booking;

  // An offline phone can hold a copy that was cached before the stay ended.
  if (contact && getHoursUntil(booking.completes_at, now) > 0) {
    return (
      <>
        <ContactCard booking={booking} contact={contact} />
        {contact.arrival_instructions ? (
          <ArrivalCard instructions={contact.arrival_instructions} />
        ) : null}
      </>
    );
  }
  return (
    <ListGroup>
      <ListRow
        icon={MessageCircle}
        title={t('detail.thread', { name: getOtherSide(booking).display_name })}
        subtitle={t('detail.contactHidden')}
        onPress={() => router.push(`/threads/${booking.response_id}`)}
      />
    </ListGroup>
  );
}

function PlaceLink({ booking }: BookingProps) {
  const { t } = useTranslation('bookings');
  return (
    <ListGroup>
      <ListRow
        icon={House}
        title={t('detail.placeTitle')}
        subtitle={t('detail.placeSubtitle')}
        onPress={() => router.push(`/offers/${booking.response_id}`)}
      />
    </ListGroup>
  );
}

function CancelSection({ booking }: BookingProps) {
  const { t } = useTranslation('bookings');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {booking.allowed_actions.includes('cancel') && (
        <View>
          <Button
            variant="dangerGhost"
            label={t('cancel.open')}
            onPress={() => setIsSheetOpen(true)}
          />
          <Text variant="caption" color="muted" className="text-center">
            {t('cancel.deadline', { date: formatWeekdayDate(addDays(booking.check_in, -1)) })}
          </Text>
        </View>
      )}
      <CancelBookingSheet
        booking={booking}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function ReviewBar({ booking }: BookingProps) {
  const { t } = useTranslation('bookings');
  return (
    <ActionBar note={t('detail.reviewNote', { date: formatFullDate(booking.reviews_close_on) })}>
      <Button
        icon={Star}
        label={t('detail.review')}
        onPress={() => router.push(`/bookings/${booking.id}/review`)}
      />
    </ActionBar>
  );
}

function renderFooter(booking: Booking) {
  if (booking.allowed_actions.includes('review')) return <ReviewBar booking={booking} />;
  if (booking.allowed_actions.includes('repost')) {
    return <RepostBar requestId={booking.request_id} />;
  }
  return null;
}

interface BookingDetailProps extends BookingProps {
  onRefresh: () => Promise<unknown>;
}

export function BookingDetail({ booking, onRefresh }: BookingDetailProps) {
  const { t } = useTranslation('bookings');
  return (
    <Screen
      bleedTop
      padded={false}
      header={(isScrolled) => (
        <BackHeader
          title={isScrolled ? booking.place.name : undefined}
          trailing={<SafetyButton booking={booking} />}
        />
      )}
      onRefresh={onRefresh}
      footer={renderFooter(booking)}
    >
      <PlaceCover
        placeId={booking.place.id}
        placeType={booking.place.place_type}
        photoUrl={booking.place.cover_photo?.large_url}
        className="h-60"
      />
      <View className="-mt-6 gap-3 rounded-t-sheet bg-background p-5">
        <BookingHeading booking={booking} />
        {booking.state === 'cancelled' && <CancellationNotice booking={booking} />}
        <StayDates booking={booking} />
        {booking.role === 'host' && <GuestCard booking={booking} />}
        {booking.reviews.length > 0 && <SectionHeader title={t('detail.reviews')} />}
        {booking.reviews.map((review) => (
          <OwnReviewCard key={review.id} review={review} />
        ))}
        <ContactSection booking={booking} />
        <PriceCard booking={booking} />
        {booking.role === 'traveller' && <PlaceLink booking={booking} />}
        <CancelSection booking={booking} />
      </View>
    </Screen>
  );
}
