import { View } from 'react-native';

import { Card, Skeleton } from '@/components/ui';

/** The shape of a card with a picture on top: an offer, or an open request. */
export function PictureCardSkeleton() {
  return (
    <Card padded={false}>
      <Skeleton className="aspect-[7/3] rounded-none" />
      <View className="gap-2.5 p-4">
        <View className="flex-row justify-between">
          <Skeleton className="h-5 w-1/2" />
          <Skeleton className="h-5 w-12" />
        </View>
        <Skeleton className="h-3 w-2/3" />
        <Skeleton className="h-3 w-1/3" />
      </View>
    </Card>
  );
}
