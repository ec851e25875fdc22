import Flag from 'lucide-react-native/icons/flag';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SafetySheet } from '@/components/safety/SafetySheet';
import { Avatar, Card, IconButton, Stars, Text } from '@/components/ui';
import { formatMonthYear } from '@/lib/instants';
import { useCurrentUser } from '@/services/me';
import type { Review } from '@/services/reviews';

interface ReviewCardProps extends PropsWithChildren {
  review: Review;
  /** Replaces the author's name. */
  title?: string;
  /** Shown under the title. */
  context?: string;
}

function ReportButton({ review }: { review: Review }) {
  const { t } = useTranslation('reviews');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="ghost"
        icon={Flag}
        label={t('report', { name: review.author_name })}
        onPress={() => setIsSheetOpen(true)}
        className="-mr-2"
      />
      <SafetySheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        subject={{ type: 'review', id: review.id }}
      />
    </>
  );
}

export function ReviewCard({ review, title, context, children }: ReviewCardProps) {
  const { data: user } = useCurrentUser();
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <Avatar name={review.author_name} size={40} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {title ?? review.author_name}
          </Text>
          {context ? (
            <Text variant="caption" color="muted">
              {context}
            </Text>
          ) : null}
        </View>
        {review.author_id !== user?.id && <ReportButton review={review} />}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Stars value={review.stars} size={16} />
        <Text variant="caption" color="muted">
          {formatMonthYear(review.written_at)}
        </Text>
      </View>
      {review.body ? <Text>{review.body}</Text> : null}
      {children}
    </Card>
  );
}
