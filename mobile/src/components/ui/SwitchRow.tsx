import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { haptics, motion, shadows } from '@/theme';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'disabled' | 'className'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, motion.base) }],
  }));
  return (
    <View className={`w-[50px] rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-muted/50'}`}>
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-on-primary" style={shadows.card} />
      </Animated.View>
    </View>
  );
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  function toggleValue() {
    haptics.select();
    onValueChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={toggleValue}
      trailing={<SwitchTrack isOn={value} />}
      {...rowProps}
    />
  );
}
