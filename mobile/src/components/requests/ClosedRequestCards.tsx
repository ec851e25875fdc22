import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconTile, Text, Touchable } from '@/components/ui';
import { useRepostRequest } from '@/hooks/use-repost-request';
import { getCountOptions, joinDetails } from '@/lib/text';

import { BookedPlaceRow, type BookedRequestProps } from './BookedPlaceRow';
import { formatRequestDates, getRequestTitle, type RequestProps } from './request-text';

function PostAgainButton({ request }: RequestProps) {
  const { t } = useTranslation('requests');
  const repostProps = useRepostRequest(request.id);
  if (!request.allowed_actions.includes('repost')) return null;
  return (
    <Button
      variant="secondary"
      size="medium"
      {...repostProps}
      accessibilityLabel={t('postAgainFor', {
        title: getRequestTitle(request),
        dates: formatRequestDates(request),
      })}
      className="px-4"
    />
  );
}

export function BookedRequestCard({ request, booking }: BookedRequestProps) {
  return (
    <Card className="gap-3 p-3 pr-4">
      <Touchable onPress={() => router.push(`/requests/${request.id}`)}>
        <BookedPlaceRow request={request} booking={booking} />
      </Touchable>
      <PostAgainButton request={request} />
    </Card>
  );
}

/** An expired or cancelled request. */
export function EndedRequestCard({ request }: RequestProps) {
  const { t } = useTranslation('requests');
  return (
    <Card className="flex-row items-center gap-2">
      <Touchable
        onPress={() => router.push(`/requests/${request.id}`)}
        className="flex-1 flex-row items-center gap-3"
      >
        <IconTile icon={MapPin} />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{getRequestTitle(request)}</Text>
          <Text variant="caption" color="muted">
            {joinDetails(
              formatRequestDates(request),
              t('offers', getCountOptions(request.counts.received_offer_count)),
            )}
          </Text>
        </View>
      </Touchable>
      <PostAgainButton request={request} />
    </Card>
  );
}
