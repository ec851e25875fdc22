import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { mergeClassNames } from '@/lib/class-names';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.55;

/** A grey block in the shape of content that is loading. `className` sets its size. */
export function Skeleton({ className }: { className: string }) {
  return <View className={mergeClassNames('rounded-lg bg-border', className)} />;
}

/** Repeats `children` `count` times, pulses them together and announces "Loading" once. */
export function SkeletonList({ count = 1, children }: PropsWithChildren<{ count?: number }>) {
  const { t } = useTranslation('common');
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" accessibilityLabel={t('loading')} className="gap-3">
        {Array.from({ length: count }, (_, index) => (
          <View key={index} className="gap-3">
            {children}
          </View>
        ))}
      </View>
    </Animated.View>
  );
}

export function RowSkeleton() {
  return (
    <Card className="flex-row items-center gap-3">
      <Skeleton className="h-12 w-12 rounded-tile" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-1/2" />
        <Skeleton className="h-3 w-3/4" />
      </View>
    </Card>
  );
}
