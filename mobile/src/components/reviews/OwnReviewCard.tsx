import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { formatFullDate } from '@/lib/dates';
import { useCurrentUser } from '@/services/me';
import type { OwnReview } from '@/services/reviews';

import { ReviewCard } from './ReviewCard';

/** A review by the user or about them, with what it is about and whether others can read it. */
export function OwnReviewCard({ review }: { review: OwnReview }) {
  const { t } = useTranslation('reviews');
  const { data: user } = useCurrentUser();
  const isAuthor = review.author_id === user?.id;

  function describeSubject() {
    if (review.subject === 'place') return t('about', { name: review.place_name });
    if (isAuthor) return t('about', { name: review.recipient_name });
    return t('hostOf', { name: review.place_name });
  }

  return (
    <ReviewCard
      review={review}
      title={isAuthor ? t('yourReview') : undefined}
      context={describeSubject()}
    >
      {review.is_hidden && <Notice tone="warning" icon={EyeOff} message={t('hidden')} />}
      {review.published_at === null && (
        <Notice
          tone="info"
          icon={Lock}
          message={t('publishesOn', { date: formatFullDate(review.publishes_on) })}
        />
      )}
    </ReviewCard>
  );
}
