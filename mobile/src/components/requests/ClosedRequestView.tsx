import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, Card, ListRow, SectionHeader } from '@/components/ui';

import { BookedPlaceRow } from './BookedPlaceRow';
import { RepostBar } from './RepostBar';
import type { RequestProps } from './request-text';
import { RequestTerms } from './RequestTerms';
import { ResponseFold } from './ResponseFold';

function RequestOutcome({ request }: RequestProps) {
  const { t } = useTranslation('requests');
  const { booking } = request;

  if (booking) {
    const isCancelled = booking.state === 'cancelled';
    return (
      <>
        <SectionHeader
          title={t(isCancelled ? 'outcome.bookingCancelledTitle' : 'outcome.bookedTitle')}
        />
        <Card onPress={() => router.push(`/bookings/${booking.id}`)} className="p-3 pr-4">
          <BookedPlaceRow request={request} booking={booking} />
        </Card>
      </>
    );
  }

  const outcome = request.state === 'expired' ? 'expired' : 'cancelled';
  return (
    <Card padded={false}>
      <ListRow
        icon={outcome === 'expired' ? Hourglass : CalendarX}
        title={t(`outcome.${outcome}Title`)}
        subtitle={t(`outcome.${outcome}Message`)}
      />
    </Card>
  );
}

/** The content of a booked, expired or cancelled request. */
export function ClosedRequestView({ request }: RequestProps) {
  const { t } = useTranslation('requests');
  return (
    <>
      <RequestOutcome request={request} />
      <SectionHeader title={t('summary.title')} />
      <Card>
        <RequestTerms request={request} />
      </Card>
      <ResponseFold request={request} group="closed" isOpenByDefault />
      <ResponseFold request={request} group="passed" />
    </>
  );
}

export function ClosedRequestActionBar({ request }: RequestProps) {
  const { t } = useTranslation('requests');
  const { booking } = request;

  if (booking && !request.allowed_actions.includes('repost')) {
    return (
      <ActionBar>
        <Button
          label={t('outcome.viewBooking')}
          onPress={() => router.push(`/bookings/${booking.id}`)}
        />
      </ActionBar>
    );
  }
  return <RepostBar requestId={request.id} />;
}
