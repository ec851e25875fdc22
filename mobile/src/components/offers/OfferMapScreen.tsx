import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlacePicture } from '@/components/illustrations';
import { MapSurface } from '@/components/map';
import {
  ActionBar,
  BackHeader,
  Card,
  QueryBoundary,
  QueryFallback,
  Screen,
  Skeleton,
  SkeletonList,
  useBottomClearance,
} from '@/components/ui';
import { formatMoney } from '@/lib/money';
import type { PlaceType } from '@/lib/place-attributes';
import { flattenPages } from '@/services/pagination';
import { useRequest, type StayRequest } from '@/services/requests';
import { useRequestResponses, type Offer } from '@/services/responses';
import { spacing } from '@/theme';

import { OfferBadge, type OfferProps } from './OfferBadge';
import { OfferFacts } from './OfferFacts';

// Each price tag is a native view, and a map with many more of them stutters.
const MAX_PRICE_TAGS = 100;
const MIN_CAMERA_RADIUS_KM = 1;
const SELECTED_CARD_HEIGHT = 208;

function getOfferCoordinate({ place }: Offer) {
  return { lat: place.approximate_lat, lng: place.approximate_lng };
}

function fitCamera(request: StayRequest, offers: Offer[]) {
  return {
    center: { lat: request.lat, lng: request.lng },
    radiusKm: Math.max(MIN_CAMERA_RADIUS_KM, ...offers.map((offer) => offer.distance_km)),
  };
}

function SelectedOfferCard({ offer, request }: OfferProps) {
  return (
    <Card onPress={() => router.push(`/offers/${offer.id}`)} padded={false}>
      <PlacePicture place={offer.place} className="aspect-[7/2]" />
      <View className="absolute inset-x-3 top-3">
        <OfferBadge offer={offer} request={request} />
      </View>
      <View className="px-4 py-3">
        <OfferFacts offer={offer} request={request} />
      </View>
    </Card>
  );
}

function OfferMap({ request, offers }: { request: StayRequest; offers: Offer[] }) {
  const { t } = useTranslation('offers');
  const bottomClearance = useBottomClearance();
  const [camera] = useState(() => fitCamera(request, offers));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedOffer = offers.find((offer) => offer.id === selectedId) ?? offers[0];
  const priceTags = offers.map((offer) => {
    const amount = formatMoney(offer.nightly_minor, request);
    return {
      id: offer.id,
      coordinate: getOfferCoordinate(offer),
      label: amount,
      accessibilityLabel: t('map.tag', { name: offer.place.name, amount }),
    };
  });

  return (
    <>
      <MapSurface
        accessibilityLabel={t('map.title')}
        camera={camera}
        pin={camera.center}
        priceTags={priceTags}
        selectedTagId={selectedOffer?.id}
        onTagPress={setSelectedId}
        insets={{ top: 0, bottom: selectedOffer ? SELECTED_CARD_HEIGHT + bottomClearance : 0 }}
      />
      {selectedOffer ? (
        <View className="absolute inset-x-5" style={{ bottom: bottomClearance + spacing.rowGap }}>
          <SelectedOfferCard offer={selectedOffer} request={request} />
        </View>
      ) : (
        <ActionBar note={t('map.empty')} />
      )}
    </>
  );
}

function MapSkeleton() {
  return (
    <SkeletonList>
      <Skeleton className="mx-5 h-96 rounded-card" />
    </SkeletonList>
  );
}

interface OfferMapScreenProps {
  requestId: string;
  placeType?: PlaceType;
}

export function OfferMapScreen({ requestId, placeType }: OfferMapScreenProps) {
  const { t } = useTranslation('offers');
  const requestQuery = useRequest(requestId);
  const offersQuery = useRequestResponses(requestId, {
    group: 'offers',
    sort: 'price',
    place_type: placeType,
  });
  const { hasNextPage, fetchNextPage, fetchStatus, isError } = offersQuery;
  const loadedOffers = flattenPages(offersQuery.data);
  const loadedCount = loadedOffers.length;
  const offers = loadedOffers.slice(0, MAX_PRICE_TAGS);
  const isTruncated = hasNextPage || loadedCount > MAX_PRICE_TAGS;

  useEffect(() => {
    const canFetch = hasNextPage && fetchStatus === 'idle' && !isError;
    if (canFetch && loadedCount < MAX_PRICE_TAGS) void fetchNextPage();
  }, [hasNextPage, fetchStatus, isError, loadedCount, fetchNextPage]);

  return (
    <Screen
      scroll={false}
      header={
        <BackHeader
          title={t('map.title')}
          subtitle={
            isTruncated ? t('map.truncatedSubtitle', { count: offers.length }) : t('map.subtitle')
          }
        />
      }
    >
      <QueryBoundary query={requestQuery} skeleton={<MapSkeleton />}>
        {(request) =>
          offersQuery.data ? (
            <OfferMap request={request} offers={offers} />
          ) : (
            <QueryFallback query={offersQuery} skeleton={<MapSkeleton />} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
