import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SafetySheet } from '@/components/safety/SafetySheet';
import {
  BackHeader,
  Button,
  IconButton,
  QueryFallback,
  RowSkeleton,
  Screen,
  Skeleton,
  SkeletonList,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { invalidateResources } from '@/services/query-client';
import { useResponse, type ResponseDetail } from '@/services/responses';

import { BookSheet } from './BookSheet';
import { DeclineSheet } from './DeclineSheet';
import { PlaceActionBar } from './PlaceActionBar';
import { PlaceGallery } from './PlaceGallery';
import { PlaceReviews } from './PlaceReviews';
import {
  PlaceAmenities,
  PlaceArea,
  PlaceDescription,
  PlaceHost,
  PlaceOverview,
  PlaceStay,
} from './PlaceSections';

type OpenSheet = 'book' | 'decline' | 'safety' | null;

function PlaceDetail({ response }: { response: ResponseDetail }) {
  const { t } = useTranslation('offers');
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Screen
      bleedTop
      padded={false}
      onRefresh={() => invalidateResources('responses', 'reviews')}
      header={(isScrolled) => (
        <BackHeader
          title={isScrolled ? response.place.name : undefined}
          trailing={
            <IconButton
              icon={Flag}
              label={t('place.report')}
              onPress={() => setOpenSheet('safety')}
            />
          }
        />
      )}
      footer={<PlaceActionBar response={response} onBook={() => setOpenSheet('book')} />}
    >
      <PlaceGallery place={response.place} />
      <View className="-mt-5 gap-3 rounded-t-sheet bg-background p-5">
        <PlaceOverview response={response} />
        <PlaceHost response={response} />
        <PlaceDescription response={response} />
        <PlaceAmenities response={response} />
        <PlaceStay response={response} />
        <PlaceArea response={response} />
        <PlaceReviews responseId={response.id} />
        {response.allowed_actions.includes('decline') && (
          <Button
            variant="dangerGhost"
            label={t('decline.confirm')}
            disabled={!isOnline}
            onPress={() => setOpenSheet('decline')}
          />
        )}
      </View>
      <BookSheet
        offer={openSheet === 'book' ? response : null}
        request={response.request}
        onClose={closeSheet}
      />
      <DeclineSheet offer={openSheet === 'decline' ? response : null} onClose={closeSheet} />
      <SafetySheet
        visible={openSheet === 'safety'}
        onClose={closeSheet}
        subject={{ type: 'place', id: response.place.id }}
        user={response.host}
      />
    </Screen>
  );
}

function PlaceDetailSkeleton() {
  return (
    <SkeletonList>
      <Skeleton className="h-52 rounded-card" />
      <Skeleton className="mt-2 h-7 w-2/3" />
      <Skeleton className="h-4 w-1/2" />
      <Skeleton className="mt-2 h-[68px] rounded-input" />
      <RowSkeleton />
    </SkeletonList>
  );
}

export function PlaceDetailScreen({ responseId }: { responseId: string }) {
  const query = useResponse(responseId);
  if (query.data) return <PlaceDetail response={query.data} />;
  return (
    <Screen header={<BackHeader />}>
      <QueryFallback query={query} skeleton={<PlaceDetailSkeleton />} />
    </Screen>
  );
}
