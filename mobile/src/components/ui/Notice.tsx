import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';
import { tones, type Tone } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  accent: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Notice({ message, title, tone = 'neutral', icon, action, className }: NoticeProps) {
  const { color, tintClassName } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={mergeClassNames('flex-row gap-2.5 rounded-input p-3', tintClassName, className)}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} size={18} color={color} />
      <View className="flex-1 gap-0.5">
        {title && (
          <Text variant="label" color={color}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={color}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={action.onPress}
            className="-mb-3 -mt-1 min-h-11 justify-center self-start"
          >
            <Text variant="captionStrong" color={color} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
