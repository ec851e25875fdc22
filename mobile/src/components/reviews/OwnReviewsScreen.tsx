import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackHeader, ChipGroup, EmptyState, PagedList, Screen } from '@/components/ui';
import { flattenPages } from '@/services/pagination';
import { useOwnReviews, type ReviewDirection } from '@/services/reviews';

import { OwnReviewCard } from './OwnReviewCard';
import { ReviewListSkeleton } from './ReviewListSkeleton';

const DIRECTIONS: ReviewDirection[] = ['received', 'written'];

export function OwnReviewsScreen() {
  const { t } = useTranslation('reviews');
  const params = useLocalSearchParams<{ direction?: string }>();
  const direction = params.direction === 'written' ? 'written' : 'received';
  const query = useOwnReviews(direction);
  return (
    <Screen scroll={false} header={<BackHeader title={t('title')} />}>
      <View className="px-5 pb-1">
        <ChipGroup
          options={DIRECTIONS.map((value) => ({ value, label: t(`directions.${value}`) }))}
          value={direction}
          onChange={(value) => router.setParams({ direction: value })}
        />
      </View>
      <PagedList
        key={direction}
        query={query}
        items={flattenPages(query.data)}
        keyExtractor={(review) => review.id}
        renderItem={(review) => <OwnReviewCard review={review} />}
        skeleton={<ReviewListSkeleton />}
        empty={
          <EmptyState
            illustration="reviews"
            title={t(`empty.${direction}.title`)}
            message={t(`empty.${direction}.message`)}
          />
        }
      />
    </Screen>
  );
}
