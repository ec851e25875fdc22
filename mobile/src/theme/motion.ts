import { Easing } from 'react-native-reanimated';

const easing = Easing.bezier(0.16, 1, 0.3, 1);

/** Configurations for `withTiming`, which skips the animation under the reduced motion setting. */
export const motion = {
  fast: { duration: 150, easing },
  base: { duration: 220, easing },
  slow: { duration: 320, easing },
};
