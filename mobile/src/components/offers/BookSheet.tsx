import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Notice, OfflineNote, Sheet } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { toast } from '@/lib/toast';
import { hasErrorStatus } from '@/services/api-error';
import { getErrorMessage, toastError } from '@/services/error-messages';
import type { RequestSummary } from '@/services/requests';
import { useBookOffer, type Offer } from '@/services/responses';
import { haptics } from '@/theme';

import { BookingConsequences, BookingPrice } from './BookingTerms';

export interface OfferSheetProps {
  /** Null closes the sheet. */
  offer: Offer | null;
  onClose: () => void;
}

/** Confirms a booking, then opens it. */
export function BookSheet({
  offer,
  request,
  onClose,
}: OfferSheetProps & { request: RequestSummary }) {
  const { t } = useTranslation('offers');
  const isOnline = useIsOnline();
  const { mutate, isPending, error, variables: attemptedOfferId } = useBookOffer();
  // A 409 is final for that offer, so it replaces the confirm button. Other errors can be retried.
  const hasConflict = attemptedOfferId === offer?.id && hasErrorStatus(error, 409);

  function confirmBooking() {
    if (!offer) return;
    mutate(offer.id, {
      onSuccess: (booking) => {
        haptics.success();
        toast.success(t('book.done'));
        onClose();
        router.push(`/bookings/${booking.id}`);
      },
      onError: (bookError) =>
        hasErrorStatus(bookError, 409) ? haptics.warn() : toastError(bookError),
    });
  }

  const footer = hasConflict ? (
    <>
      <Notice tone="danger" message={getErrorMessage(error)} className="mb-1" />
      <Button variant="secondary" label={t('book.goBack')} onPress={onClose} />
    </>
  ) : (
    <>
      <OfflineNote message={t('book.offlineNote')} />
      <Button
        label={t('book.confirm')}
        loading={isPending}
        disabled={!isOnline}
        onPress={confirmBooking}
      />
    </>
  );

  return (
    <Sheet visible={offer !== null} onClose={onClose} title={t('book.title')} footer={footer}>
      {offer && <BookingPrice offer={offer} request={request} />}
      {!hasConflict && <BookingConsequences requestId={request.id} />}
    </Sheet>
  );
}
