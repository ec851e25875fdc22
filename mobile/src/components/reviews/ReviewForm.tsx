import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { getOtherSide } from '@/components/bookings/booking-display';
import { PlacePicture } from '@/components/illustrations';
import {
  ActionBar,
  Avatar,
  BackHeader,
  Button,
  Card,
  ConfirmationSheet,
  FormTextField,
  Notice,
  Screen,
  Text,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { formatDateRange, formatFullDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { toast } from '@/lib/toast';
import type { Booking } from '@/services/bookings';
import { showFormError } from '@/services/error-messages';
import { useCreateReview } from '@/services/reviews';
import { haptics } from '@/theme';

import { getReviewedName } from './ReviewPrompts';
import { StarInput } from './StarInput';

const MAX_REVIEW_LENGTH = 1000;

interface ReviewFormProps {
  booking: Booking;
  onSent: () => void;
}

function ReviewedStay({ booking }: { booking: Booking }) {
  const { t } = useTranslation('reviews');
  const isHost = booking.role === 'host';
  return (
    <View className="items-center gap-1">
      {isHost ? (
        <Avatar name={booking.traveller.display_name} size={72} />
      ) : (
        <PlacePicture place={booking.place} className="h-[72px] w-[72px] rounded-card" />
      )}
      <Text role="heading" variant="heading" className="mt-2 text-center">
        {t(`prompt.${booking.role}`, { name: getReviewedName(booking) })}
      </Text>
      <Text variant="caption" color="muted" className="text-center">
        {joinDetails(
          isHost ? booking.place.name : booking.city_name,
          formatDateRange(booking.check_in, booking.check_out),
        )}
      </Text>
    </View>
  );
}

export function ReviewForm({ booking, onSent }: ReviewFormProps) {
  const { t } = useTranslation('reviews');
  const isOnline = useIsOnline();
  const createReview = useCreateReview(booking.id);
  const form = useForm({
    defaultValues: { stars: 0, body: '' },
    resolver: zodResolver(
      z.object({ stars: z.number().min(1, t('form.starsMissing')), body: z.string().trim() }),
    ),
  });
  const { isDirty } = useFormState({ control: form.control });
  const { sheetProps, allowLeave } = useUnsavedChangesGuard(isDirty);

  const sendReview = form.handleSubmit(
    (values) =>
      createReview.mutate(values, {
        onSuccess: (review) => {
          haptics.success();
          toast.success(t(review.published_at ? 'form.published' : 'form.sent'));
          allowLeave();
          onSent();
        },
        onError: (error) => showFormError(error, form),
      }),
    () => haptics.warn(),
  );

  return (
    <Screen
      header={<BackHeader title={t('form.title')} />}
      footer={
        <ActionBar note={t('form.note')} offlineNote={t('form.offline')}>
          <Button
            label={t('form.send')}
            loading={createReview.isPending}
            disabled={!isOnline}
            onPress={() => sendReview()}
          />
        </ActionBar>
      }
    >
      <Card className="gap-3 py-5">
        <ReviewedStay booking={booking} />
        <Controller
          control={form.control}
          name="stars"
          render={({ field, fieldState }) => (
            <StarInput
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Card>
      <FormTextField
        control={form.control}
        name="body"
        label={t('form.body')}
        placeholder={t(`form.placeholder.${booking.role}`)}
        maxLength={MAX_REVIEW_LENGTH}
        multiline
        showCounter
      />
      <Notice
        tone="info"
        icon={Lock}
        title={t('publishesOn', { date: formatFullDate(booking.reviews_close_on) })}
        message={t('form.privacy', { name: getOtherSide(booking).display_name })}
      />
      <ConfirmationSheet {...sheetProps} />
    </Screen>
  );
}
