import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';
import { tones, type Tone } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const BADGE_TONES = {
  ...tones,
  solid: { color: 'onPrimary', tintClassName: 'bg-primary' },
} as const;

const MAX_SHOWN_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: Tone | 'solid';
  icon?: IconComponent;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps) {
  const { color, tintClassName } = BADGE_TONES[tone];
  return (
    // The outer row keeps the pill at its content's width inside a column.
    <View className={mergeClassNames('max-w-full flex-row', className)}>
      <View
        className={`shrink flex-row items-center gap-1 rounded-full px-2.5 py-1 ${tintClassName}`}
      >
        {icon && <Icon icon={icon} size={13} color={color} />}
        <Text variant="badge" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}

/** An unread count. It is hidden from screen readers: the parent's label includes the count. */
export function CountBadge({ count }: { count: number }) {
  if (count <= 0) return null;
  return (
    <View
      aria-hidden
      className="min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-primary px-1"
    >
      <Text variant="tabLabel" color="onPrimary">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
