import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BackHeader, EmptyState, PagedList, Screen } from '@/components/ui';
import { useInboxRequest } from '@/services/inbox';
import { flattenPages } from '@/services/pagination';
import { useGuestReviews } from '@/services/reviews';

import { ReviewCard } from './ReviewCard';
import { ReviewListSkeleton } from './ReviewListSkeleton';

export function GuestReviewsScreen() {
  const { t } = useTranslation('reviews');
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const traveller = useInboxRequest(requestId).data?.traveller;
  const query = useGuestReviews(requestId);
  const subtitle = traveller && t('about', { name: traveller.display_name });
  return (
    <Screen scroll={false} header={<BackHeader title={t('guestTitle')} subtitle={subtitle} />}>
      <PagedList
        query={query}
        items={flattenPages(query.data)}
        keyExtractor={(review) => review.id}
        renderItem={(review) => <ReviewCard review={review} />}
        skeleton={<ReviewListSkeleton />}
        empty={
          <EmptyState
            illustration="reviews"
            title={t('empty.guest.title')}
            message={t('empty.guest.message')}
          />
        }
      />
    </Screen>
  );
}
