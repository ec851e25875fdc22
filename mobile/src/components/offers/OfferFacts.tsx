import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Rating, Text } from '@/components/ui';
import { formatMoney } from '@/lib/money';
import { formatDistance, joinDetails } from '@/lib/text';

import type { OfferProps } from './OfferBadge';
import { PriceHeading } from './PriceHeading';

/** What a traveller compares: the place, its distance and rating, and the two prices. */
export function OfferFacts({ offer, request }: OfferProps) {
  const { t } = useTranslation(['offers', 'common']);
  const { place } = offer;
  return (
    <View className="gap-0.5">
      <PriceHeading
        title={place.name}
        nightlyPrice={formatMoney(offer.nightly_minor, request)}
        details={joinDetails(
          t(`common:placeTypes.${place.place_type}`),
          t('sleeps', { count: place.max_guests }),
          t('aboutDistance', { distance: formatDistance(offer.distance_km) }),
        )}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Rating average={place.rating_avg} count={place.rating_count} emptyLabel={t('noReviews')} />
        <Text variant="captionStrong">
          {t('common:total', { amount: formatMoney(offer.total_minor, request) })}
        </Text>
      </View>
    </View>
  );
}
