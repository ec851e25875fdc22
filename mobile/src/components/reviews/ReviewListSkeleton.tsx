import { View } from 'react-native';

import { Card, Skeleton, SkeletonList } from '@/components/ui';

export function ReviewListSkeleton() {
  return (
    <SkeletonList count={3}>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <Skeleton className="h-10 w-10 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-1/3" />
            <Skeleton className="h-3 w-1/2" />
          </View>
        </View>
        <Skeleton className="h-4 w-24" />
        <Skeleton className="h-4 w-full" />
      </Card>
    </SkeletonList>
  );
}
