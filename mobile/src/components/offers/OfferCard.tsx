import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlacePicture } from '@/components/illustrations';
import { Button, Card, CountBadge, Touchable } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';

import { OfferBadge, type OfferProps } from './OfferBadge';
import { OfferFacts } from './OfferFacts';

interface OfferCardProps extends OfferProps {
  onBook: () => void;
  onDecline: () => void;
}

export function OfferCard({ offer, request, onBook, onDecline }: OfferCardProps) {
  const { t } = useTranslation(['offers', 'common']);
  const isOnline = useIsOnline();
  const { name } = offer.place;
  const chatLabel = t('chatWithPlace', { name });
  return (
    <Card padded={false} testID="offer-card">
      <Touchable role="link" onPress={() => router.push(`/offers/${offer.id}`)}>
        <PlacePicture place={offer.place} className="aspect-[7/3]" />
        <View className="px-4 pt-3">
          <OfferFacts offer={offer} request={request} />
        </View>
        <View className="absolute inset-x-3 top-3">
          <OfferBadge offer={offer} request={request} />
        </View>
      </Touchable>
      <View className="flex-row flex-wrap gap-2 p-4 pt-3">
        <Button
          size="medium"
          label={t('common:actions.book')}
          accessibilityLabel={t('bookPlace', { name })}
          disabled={!isOnline || !offer.allowed_actions.includes('book')}
          onPress={onBook}
          className="grow"
        />
        <View>
          <Button
            size="medium"
            variant="secondary"
            label={t('common:actions.chat')}
            accessibilityLabel={
              offer.unread_count > 0
                ? t('common:unreadLabel', { label: chatLabel, count: offer.unread_count })
                : chatLabel
            }
            onPress={() => router.push(`/threads/${offer.id}`)}
          />
          <View className="pointer-events-none absolute -top-1 right-0">
            <CountBadge count={offer.unread_count} />
          </View>
        </View>
        <Button
          size="medium"
          variant="ghost"
          label={t('decline.action')}
          accessibilityLabel={t('declinePlace', { name })}
          disabled={!isOnline || !offer.allowed_actions.includes('decline')}
          onPress={onDecline}
          className="px-2"
        />
      </View>
    </Card>
  );
}
