import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewCard } from '@/components/reviews/ReviewCard';
import { Button, PageStatus, Text } from '@/components/ui';
import { flattenPages } from '@/services/pagination';
import { usePlaceReviews } from '@/services/reviews';

import { PlaceSection } from './PlaceSections';

const PREVIEW_REVIEW_COUNT = 3;

export function PlaceReviews({ responseId }: { responseId: string }) {
  const { t } = useTranslation('offers');
  const query = usePlaceReviews(responseId);
  const [isExpanded, setIsExpanded] = useState(false);
  const reviews = flattenPages(query.data);
  const isPreview = !isExpanded && reviews.length > PREVIEW_REVIEW_COUNT;
  return (
    <PlaceSection title={t('place.reviews')}>
      {query.data && reviews.length === 0 && <Text color="muted">{t('place.noReviews')}</Text>}
      {(isPreview ? reviews.slice(0, PREVIEW_REVIEW_COUNT) : reviews).map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {isPreview ? (
        <Button
          variant="secondary"
          size="medium"
          label={t('place.moreReviews')}
          onPress={() => setIsExpanded(true)}
          className="bg-card"
        />
      ) : (
        <PageStatus query={query} />
      )}
    </PlaceSection>
  );
}
