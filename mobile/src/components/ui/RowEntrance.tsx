import { useEffect, useState, type PropsWithChildren } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme';

const RISE_DISTANCE = 12;
const STAGGER_MS = 40;
const MAX_ANIMATED_ROWS = 8;

/**
 * Fades and raises a list's first rows into place, once per mount. It uses a shared value because
 * an `entering` animation leaves rows blank in a frozen tab.
 */
export function RowEntrance({ index, children }: PropsWithChildren<{ index: number }>) {
  // A recycled row receives other indexes later and must not animate again.
  const [mountIndex] = useState(index);
  const progress = useSharedValue(mountIndex < MAX_ANIMATED_ROWS ? 0 : 1);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  useEffect(() => {
    if (mountIndex >= MAX_ANIMATED_ROWS) return;
    progress.set(withDelay(mountIndex * STAGGER_MS, withTiming(1, motion.slow)));
  }, [mountIndex, progress]);

  return <Animated.View style={entranceStyle}>{children}</Animated.View>;
}
