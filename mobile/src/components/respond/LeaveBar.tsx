import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '@/components/ui';
import type { HostResponse } from '@/services/inbox';

/** The next step once no place can answer: the booking if there is one, else the Inbox. */
export function LeaveBar({ responses }: { responses: HostResponse[] }) {
  const { t } = useTranslation('inbox');
  const bookingId = responses.find((response) => response.booking_id)?.booking_id;
  return (
    <ActionBar>
      {bookingId ? (
        <Button
          label={t('respond.viewBooking')}
          onPress={() => router.push(`/bookings/${bookingId}`)}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('respond.backToInbox')}
          onPress={() => router.dismissTo('/inbox')}
        />
      )}
    </ActionBar>
  );
}
