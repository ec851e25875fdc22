import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapThumbnail } from '@/components/map';
import { PriceHeading } from '@/components/offers/PriceHeading';
import { Badge, Card, Text } from '@/components/ui';
import { formatMoney } from '@/lib/money';
import { formatPartyShort } from '@/lib/party';
import { formatDistance, getCountOptions, joinDetails } from '@/lib/text';
import { usePrefetchOffers } from '@/services/responses';

import { AnswerProgress } from './AnswerProgress';
import { DeadlineBadge } from './DeadlineBadge';
import { formatRequestDates, getRequestTitle, type RequestProps } from './request-text';

export function OpenRequestCard({ request }: RequestProps) {
  const { t } = useTranslation('requests');
  const { counts } = request;
  usePrefetchOffers(request);
  return (
    <Card padded={false} onPress={() => router.push(`/requests/${request.id}`)}>
      <MapThumbnail center={request} radiusKm={request.radius_km} className="h-32" />
      <View className="gap-3 p-4 pt-3">
        <PriceHeading
          title={getRequestTitle(request)}
          nightlyPrice={formatMoney(request.budget_minor, request)}
          details={joinDetails(
            formatRequestDates(request),
            formatPartyShort(request),
            t('within', { distance: formatDistance(request.radius_km) }),
          )}
        />
        <AnswerProgress request={request}>
          {counts.best_total_minor !== null && (
            <Text variant="captionStrong">
              {t('bestTotal', { amount: formatMoney(counts.best_total_minor, request) })}
            </Text>
          )}
        </AnswerProgress>
      </View>
      <View className="absolute inset-x-3 top-3 flex-row flex-wrap justify-between gap-1.5">
        <View className="gap-1.5">
          {counts.offer_count > 0 ? (
            <Badge tone="solid" label={t('offers', getCountOptions(counts.offer_count))} />
          ) : (
            <Badge tone="accent" label={t('noOffersYet')} />
          )}
          {counts.question_count > 0 && (
            <Badge tone="info" label={t('questionBadge', getCountOptions(counts.question_count))} />
          )}
        </View>
        <DeadlineBadge onlyWhenUrgent deadline={request.expires_at} />
      </View>
    </Card>
  );
}
