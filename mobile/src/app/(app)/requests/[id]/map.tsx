import { useLocalSearchParams } from 'expo-router';

import { OfferMapScreen } from '@/components/offers/OfferMapScreen';
import { PLACE_TYPES } from '@/lib/place-attributes';

export default function OfferMapRoute() {
  const { id, placeType } = useLocalSearchParams<{ id: string; placeType?: string }>();
  return (
    <OfferMapScreen requestId={id} placeType={PLACE_TYPES.find((type) => type === placeType)} />
  );
}
