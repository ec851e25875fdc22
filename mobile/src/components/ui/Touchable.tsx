import { cssInterop } from 'nativewind';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion } from '@/theme';

const PRESSED_SCALE = 0.97;

const ReanimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, which shrinks while it is pressed. */
export function Touchable({ style, role, accessibilityRole, ...pressableProps }: TouchableProps) {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <ReanimatedPressable
      role={role ?? (accessibilityRole ? undefined : 'button')}
      accessibilityRole={accessibilityRole}
      {...pressableProps}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, motion.fast))}
      onPressOut={() => scale.set(withTiming(1, motion.base))}
      style={[style, pressStyle]}
    />
  );
}

// Reanimated components ignore `className`, so it is resolved to `style` before it reaches one.
cssInterop(Touchable, { className: 'style' });
