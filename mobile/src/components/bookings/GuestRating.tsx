import { useTranslation } from 'react-i18next';

import { Rating } from '@/components/ui';
import type { Schemas } from '@/services/types';

export function GuestRating({ guest }: { guest: Schemas['PublicUser'] }) {
  const { t } = useTranslation('inbox');
  return (
    <Rating
      average={guest.rating_avg}
      count={guest.rating_count}
      countLabel={t('card.stays', { count: guest.rating_count })}
      emptyLabel={t('card.newGuest')}
    />
  );
}
