import { View } from 'react-native';

import { Card, Divider, Skeleton, SkeletonList } from '@/components/ui';

export function InboxSkeleton() {
  return (
    <SkeletonList count={3}>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <Skeleton className="h-11 w-11 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-1/2" />
            <Skeleton className="h-3 w-2/3" />
          </View>
          <Skeleton className="h-8 w-14" />
        </View>
        <Skeleton className="h-4 w-4/5" />
        <Divider />
        <Skeleton className="h-8 w-3/5" />
      </Card>
    </SkeletonList>
  );
}
