import { useLocalSearchParams } from 'expo-router';

import { PlaceDetailScreen } from '@/components/offers/PlaceDetailScreen';

export default function PlaceDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlaceDetailScreen responseId={id} />;
}
