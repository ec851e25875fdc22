import HandCoins from 'lucide-react-native/icons/hand-coins';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlacePicture } from '@/components/illustrations';
import { Divider, IconText, Text } from '@/components/ui';
import { formatNights, formatWeekdayRange } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { formatParty } from '@/lib/party';
import { getCountOptions, joinDetails } from '@/lib/text';
import { useRequest } from '@/services/requests';

import type { OfferProps } from './OfferBadge';

export function BookingPrice({ offer, request }: OfferProps) {
  const { t } = useTranslation('offers');
  const total = formatMoney(offer.total_minor, request);
  return (
    <>
      <View className="flex-row items-center gap-3">
        <PlacePicture place={offer.place} className="h-16 w-16 rounded-tile" />
        <View className="flex-1 gap-0.5">
          <Text variant="subheading">{offer.place.name}</Text>
          <Text variant="caption" color="muted">
            {joinDetails(
              formatWeekdayRange(request.check_in, request.check_out),
              formatParty(request),
            )}
          </Text>
        </View>
      </View>
      <View className="gap-3 rounded-input bg-inset p-4">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text>
            {t('book.priceLine', {
              amount: formatMoney(offer.nightly_minor, request),
              nights: formatNights(request.night_count),
            })}
          </Text>
          <Text className="ml-auto">{total}</Text>
        </View>
        <Divider />
        <View accessible className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="heading">{t('book.total')}</Text>
          <Text variant="heading">{total}</Text>
        </View>
      </View>
    </>
  );
}

export function BookingConsequences({ requestId }: { requestId: string }) {
  const { t } = useTranslation('offers');
  const offerCount = useRequest(requestId).data?.counts.offer_count;
  const otherOffersText = offerCount
    ? t('book.otherOffers', getCountOptions(offerCount - 1))
    : t('book.anyOtherOffers');
  return (
    <View className="gap-3 pt-1">
      <IconText variant="body" icon={Info} text={otherOffersText} />
      <IconText variant="body" icon={HandCoins} text={t('book.settlement')} />
      <IconText variant="body" icon={KeyRound} text={t('book.contact')} />
    </View>
  );
}
