import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import { formatDate } from '@/lib/dates';
import type { BookingSummary } from '@/services/bookings';

// More would push the bookings off the screen. The next prompt shows once one is answered.
const MAX_PROMPT_COUNT = 3;

/** Returns what the user reviews: the place as a traveller, the guest as a host. */
export function getReviewedName({ role, place, traveller }: BookingSummary): string {
  return role === 'host' ? traveller.display_name : place.name;
}

export function ReviewPrompts({ bookings }: { bookings: BookingSummary[] }) {
  const { t } = useTranslation('reviews');
  return (
    <ListGroup>
      {bookings.slice(0, MAX_PROMPT_COUNT).map((booking) => (
        <ListRow
          key={booking.id}
          icon={Star}
          title={t(`prompt.${booking.role}`, { name: getReviewedName(booking) })}
          subtitle={t('prompt.deadline', { date: formatDate(booking.reviews_close_on) })}
          onPress={() => router.push(`/bookings/${booking.id}/review`)}
        />
      ))}
    </ListGroup>
  );
}
