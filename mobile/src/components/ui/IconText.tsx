import { View } from 'react-native';

import { typography } from '@/theme';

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
    <View className={`shrink flex-row items-start ${isCaption ? 'gap-1.5' : 'gap-3'}`}>
      <View className="justify-center" style={{ height: typography[variant].lineHeight }}>
        <Icon icon={icon} size={isCaption ? 15 : 20} color={color} />
      </View>
      <Text variant={variant} color={color} className="shrink">
        {text}
      </Text>
    </View>
  );
}
