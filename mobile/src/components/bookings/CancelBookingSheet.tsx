import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ConfirmationSheet, FormTextField, SwitchRow } from '@/components/ui';
import { formatDateRange } from '@/lib/dates';
import { toast } from '@/lib/toast';
import { useCancelBooking, type Booking } from '@/services/bookings';
import { showFormError } from '@/services/error-messages';

import { getOtherSide } from './booking-display';

const MAX_REASON_LENGTH = 500;

const cancellationSchema = z.object({
  reason: z.string().trim(),
  keep_nights_blocked: z.boolean(),
});

interface CancelBookingSheetProps {
  booking: Booking;
  visible: boolean;
  onClose: () => void;
}

export function CancelBookingSheet({ booking, visible, onClose }: CancelBookingSheetProps) {
  const { t } = useTranslation('bookings');
  const cancelBooking = useCancelBooking(booking.id);
  const form = useForm({
    defaultValues: { reason: '', keep_nights_blocked: false },
    resolver: zodResolver(cancellationSchema),
  });
  const name = getOtherSide(booking).display_name;
  const dates = formatDateRange(booking.check_in, booking.check_out);

  const confirmCancellation = form.handleSubmit((values) =>
    cancelBooking.mutate(values, {
      onSuccess: () => {
        onClose();
        toast.success(t('cancel.done'));
      },
      onError: (error) => showFormError(error, form),
    }),
  );

  return (
    <ConfirmationSheet
      visible={visible}
      onClose={onClose}
      title={t('cancel.title')}
      message={t(`cancel.message.${booking.role}`, { name, dates })}
      confirmLabel={t('cancel.confirm')}
      cancelLabel={t('cancel.keep')}
      onConfirm={confirmCancellation}
      loading={cancelBooking.isPending}
      offlineNote={t('cancel.offline')}
      destructive
    >
      {booking.role === 'host' && (
        <Controller
          control={form.control}
          name="keep_nights_blocked"
          render={({ field }) => (
            <SwitchRow
              title={t('cancel.keepBlocked')}
              subtitle={t('cancel.keepBlockedHint')}
              value={field.value}
              onValueChange={field.onChange}
              className="px-0 py-1"
            />
          )}
        />
      )}
      <FormTextField
        control={form.control}
        name="reason"
        label={t('cancel.reason')}
        hint={t('cancel.reasonHint', { name })}
        maxLength={MAX_REASON_LENGTH}
        surface="inset"
        multiline
        showCounter
      />
    </ConfirmationSheet>
  );
}
