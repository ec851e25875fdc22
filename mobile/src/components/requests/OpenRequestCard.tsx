import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapThumbnail } from '@/components/map';
import { Badge, Card, Text } from '@/components/ui';
import { formatMoney } from '@/lib/money';
import { formatPartyShort } from '@/lib/party';
import { formatDistance, getCountOptions, joinDetails } from '@/lib/text';

import { AnswerProgress } from './AnswerProgress';
import { DeadlineBadge } from './DeadlineBadge';
import { formatRequestDates, getRequestTitle, type RequestProps } from './request-text';

export function OpenRequestCard({ request }: RequestProps) {
  const { t } = useTranslation(['requests', 'common']);
  const router = useRouter();
  const { counts } = request;
  return (
    <Card padded={false} onPress={() => router.push(`/requests/${request.id}`)}>
      <MapThumbnail center={request} radiusKm={request.radius_km} className="h-32" />
      <View className="gap-3 p-4 pt-3">
        <View className="flex-row gap-3">
          <View className="flex-1 gap-0.5 pt-0.5">
            <Text variant="subheading">{getRequestTitle(request)}</Text>
            <Text variant="caption" color="muted">
              {joinDetails(
                formatRequestDates(request),
                formatPartyShort(request),
                t('within', { distance: formatDistance(request.radius_km) }),
              )}
            </Text>
          </View>
          <View className="items-end">
            <Text variant="heading">{formatMoney(request.budget_minor, request)}</Text>
            <Text variant="caption" color="muted">
              {t('common:aNight')}
            </Text>
          </View>
        </View>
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
