import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { PlacePicture } from '@/components/illustrations';
import { Button, Card, Text, Touchable } from '@/components/ui';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import type { Thread } from '@/services/threads';

import { BookButton } from './BookButton';

// Scaled with the text, so that large text moves the button to its own line and breaks no word.
const MIN_TERMS_WIDTH = 144;
const MAX_WIDTH_SCALE = 1.75;
// Below this window width, the picture would wrap the price and the total.
const MIN_WIDTH_FOR_PICTURE = 360;

function getDetailPath({ booking, role, request, response }: Thread): Href {
  if (booking) return `/bookings/${booking.id}`;
  return role === 'host' ? `/respond/${request.id}` : `/offers/${response.id}`;
}

function useTermsText({ booking, role, request, response }: Thread) {
  const { t } = useTranslation(['chat', 'common']);
  const price = t('common:perNight', { amount: formatMoney(response.nightly_minor, request) });
  const total = t('common:total', { amount: formatMoney(response.total_minor, request) });

  if (booking) {
    return {
      title: price,
      caption: joinDetails(t(`common:bookingStates.${booking.state}`), total),
    };
  }
  // Without an offer, the price is only the traveller's budget.
  if (role === 'traveller' && (response.responded_at === null || response.state === 'passed')) {
    const title = t(response.state === 'pending' ? 'terms.noOfferYet' : 'terms.noOffer');
    return { title, caption: t('terms.budget', { price }) };
  }
  return {
    title: price,
    caption: joinDetails(t(`common:responseStates.${response.state}`), total),
  };
}

/** The offer or booking that the thread is about, with the user's next action on it. */
export function TermsCard({ thread }: { thread: Thread }) {
  const { t } = useTranslation('chat');
  const { fontScale, width } = useWindowDimensions();
  const { title, caption } = useTermsText(thread);
  const { place, booking, response, role } = thread;
  const openDetail = () => router.navigate(getDetailPath(thread));

  return (
    <Card className="mx-5 mb-2 mt-1 flex-row flex-wrap items-center justify-end gap-2 p-2.5">
      <Touchable
        className="min-h-11 flex-1 flex-row items-center gap-3 pl-1.5"
        style={{ minWidth: MIN_TERMS_WIDTH * Math.min(fontScale, MAX_WIDTH_SCALE) }}
        accessibilityLabel={[place.name, title, caption].join(', ')}
        onPress={openDetail}
      >
        {width >= MIN_WIDTH_FOR_PICTURE && (
          <PlacePicture place={place} className="-ml-1.5 h-11 w-11 rounded-tile" />
        )}
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        </View>
      </Touchable>
      {role === 'traveller' && <BookButton thread={thread} />}
      {response.allowed_actions.includes('accept') && (
        <Button size="medium" label={t('terms.respond')} onPress={openDetail} />
      )}
      {booking && (
        <Button
          size="medium"
          variant="secondary"
          label={t('terms.view')}
          accessibilityLabel={t('terms.viewBooking')}
          onPress={openDetail}
        />
      )}
    </Card>
  );
}
