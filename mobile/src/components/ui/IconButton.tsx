import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { CountBadge } from './Badge';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  outline: { color: 'foreground', fill: 'border border-border bg-card' },
  primary: { color: 'onPrimary', fill: 'bg-primary' },
  ghost: { color: 'muted', fill: '' },
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  label: string;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  loading?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'outline',
  badgeCount = 0,
  loading = false,
  disabled = false,
  className,
  ...touchableProps
}: IconButtonProps) {
  const { t } = useTranslation('common');
  const { color, fill } = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={badgeCount > 0 ? t('unreadLabel', { label, count: badgeCount }) : label}
      aria-busy={loading}
      disabled={disabled || loading}
      className={mergeClassNames(
        'h-11 w-11 items-center justify-center rounded-full',
        fill,
        disabled && 'opacity-40',
        className,
      )}
      {...touchableProps}
    >
      {loading ? <Spinner color={color} /> : <Icon icon={icon} color={color} />}
      <View className="absolute -right-1 -top-1">
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}
