import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, Button, Notice, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatMoney } from '@/lib/money';
import type { ResponseDetail } from '@/services/responses';

interface PlaceActionBarProps {
  response: ResponseDetail;
  onBook: () => void;
}

/** The price and Book for an open offer. In any other state, the next step or the reason. */
export function PlaceActionBar({ response, onBook }: PlaceActionBarProps) {
  const { t } = useTranslation(['offers', 'common']);
  const isOnline = useIsOnline();
  const { request, booking_id: bookingId, close_reason: closeReason } = response;

  if (response.allowed_actions.includes('book')) {
    return (
      <ActionBar offlineNote={t('book.offlineNote')}>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="heading">
              {formatMoney(response.nightly_minor, request)}{' '}
              <Text color="muted">{t('common:aNight')}</Text>
            </Text>
            <Text variant="caption" color="muted">
              {t('common:totalForNights', {
                amount: formatMoney(response.total_minor, request),
                count: request.night_count,
              })}
            </Text>
          </View>
          <Button
            label={t('common:actions.book')}
            disabled={!isOnline}
            onPress={onBook}
            className="min-w-[38%]"
          />
        </View>
      </ActionBar>
    );
  }

  if (bookingId) {
    return (
      <ActionBar>
        <Button
          label={t('place.viewBooking')}
          onPress={() => router.dismissTo(`/bookings/${bookingId}`)}
        />
      </ActionBar>
    );
  }

  if (response.state === 'pending') {
    return (
      <ActionBar note={t('place.pendingNote')}>
        <Button
          label={t('common:actions.chat')}
          onPress={() => router.push(`/threads/${response.id}`)}
        />
      </ActionBar>
    );
  }

  return (
    <ActionBar>
      <Notice message={closeReason ? t(`closeReasons.${closeReason}`) : t('place.passedNote')} />
      <Button
        variant="secondary"
        label={t('place.viewRequest')}
        onPress={() => router.dismissTo(`/requests/${request.id}`)}
      />
    </ActionBar>
  );
}
