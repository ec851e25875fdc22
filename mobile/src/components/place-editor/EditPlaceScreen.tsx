import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  QueryFallback,
  RowSkeleton,
  Screen,
  Skeleton,
  SkeletonList,
} from '@/components/ui';
import { hasErrorStatus } from '@/services/api-error';
import { usePlace } from '@/services/places';

import { PlaceEditor } from './PlaceEditor';

export function EditPlaceScreen() {
  const { id: placeId } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation('places');
  const query = usePlace(placeId);

  if (query.data && !hasErrorStatus(query.error, 404)) {
    return <PlaceEditor key={placeId} place={query.data} />;
  }
  return (
    <Screen header={<BackHeader title={t('editor.editTitle')} />}>
      <QueryFallback
        query={query}
        skeleton={
          <SkeletonList>
            <Skeleton className="mt-3 h-4 w-20" />
            <Skeleton className="h-48 rounded-card" />
            <Skeleton className="mt-3 h-4 w-24" />
            <RowSkeleton />
            <RowSkeleton />
            <RowSkeleton />
          </SkeletonList>
        }
      />
    </Screen>
  );
}
