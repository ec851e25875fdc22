import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text, type TextColor } from './Text';

interface IconTextProps {
  icon: IconComponent;
  text: string;
  color?: TextColor;
  variant?: 'caption' | 'body';
}

export function IconText({ icon, text, color = 'muted', variant = 'caption' }: IconTextProps) {
  const isCaption = variant === 'caption';
  return (
    <View className={`shrink flex-row items-center ${isCaption ? 'gap-1.5' : 'gap-3'}`}>
      <Icon icon={icon} size={isCaption ? 15 : 20} color={color} />
      <Text variant={variant} color={color} className="shrink">
        {text}
      </Text>
    </View>
  );
}
