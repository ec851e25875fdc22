import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '@/components/ui';
import { DEFAULT_INBOX_FILTERS, useInbox, type HostResponse } from '@/services/inbox';
import { flattenPages } from '@/services/pagination';

interface LeaveBarProps {
  requestId: string;
  responses: HostResponse[];
}

function NextRequestButton({ requestId }: { requestId: string }) {
  const { t } = useTranslation('inbox');
  const newEntries = flattenPages(useInbox('new', DEFAULT_INBOX_FILTERS).data);
  const nextEntry = newEntries.find((entry) => entry.request_id !== requestId);
  return nextEntry ? (
    <Button
      label={t('respond.nextRequest')}
      onPress={() => router.replace(`/respond/${nextEntry.request_id}`)}
    />
  ) : (
    <Button
      variant="secondary"
      label={t('respond.backToInbox')}
      onPress={() => router.dismissTo('/inbox')}
    />
  );
}

/** The next step once no place can answer: the booking, else a new request, else the Inbox. */
export function LeaveBar({ requestId, responses }: LeaveBarProps) {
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
        <NextRequestButton requestId={requestId} />
      )}
    </ActionBar>
  );
}
