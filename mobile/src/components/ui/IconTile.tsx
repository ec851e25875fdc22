import { View } from 'react-native';

import { tones, type Tone } from '@/theme';

import { Icon, type IconComponent } from './Icon';

export function IconTile({ icon, tone = 'accent' }: { icon: IconComponent; tone?: Tone }) {
  const { color, tintClassName } = tones[tone];
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-tile ${tintClassName}`}>
      <Icon icon={icon} color={color} />
    </View>
  );
}
