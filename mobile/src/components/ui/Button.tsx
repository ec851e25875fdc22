import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';
import { radii, shadows } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { PrimaryGradient } from './PrimaryGradient';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const DISABLED_FILL = 'bg-neutral-tint';

const VARIANTS = {
  primary: { color: 'onPrimary', fill: 'bg-primary', disabledFill: DISABLED_FILL },
  secondary: {
    color: 'foreground',
    fill: 'border border-border bg-inset',
    disabledFill: 'border border-border opacity-60',
  },
  danger: { color: 'onPrimary', fill: 'bg-danger-solid', disabledFill: DISABLED_FILL },
  ghost: { color: 'muted', fill: 'px-3', disabledFill: 'px-3 opacity-60' },
  link: { color: 'accent', fill: 'px-3', disabledFill: 'px-3 opacity-60' },
  dangerGhost: { color: 'danger', fill: 'px-3', disabledFill: 'px-3 opacity-60' },
} as const;

const SIZE_CLASS_NAMES = { large: 'min-h-[52px] px-6', medium: 'min-h-11 px-5' };

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASS_NAMES;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  className,
  ...touchableProps
}: ButtonProps) {
  const { color, fill, disabledFill } = VARIANTS[variant];
  const hasDisabledStyle = disabled && !loading;
  const contentColor = hasDisabledStyle ? 'muted' : color;
  const hasGradient = variant === 'primary' && !hasDisabledStyle;
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={loading}
      disabled={disabled || loading}
      className={mergeClassNames(
        'items-center justify-center rounded-full py-2',
        SIZE_CLASS_NAMES[size],
        hasDisabledStyle ? disabledFill : fill,
        className,
      )}
      style={hasGradient ? shadows.primary : undefined}
      {...touchableProps}
    >
      {hasGradient && <PrimaryGradient borderRadius={radii.pill} />}
      {/* The label keeps its space under the spinner, so the button does not change width. */}
      <View className={`max-w-full flex-row items-center gap-2 ${loading ? 'opacity-0' : ''}`}>
        {icon && <Icon icon={icon} size={18} color={contentColor} />}
        <Text
          variant={size === 'large' ? 'button' : 'label'}
          color={contentColor}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
      {loading && (
        <View className="absolute inset-0 items-center justify-center">
          <Spinner color={contentColor} />
        </View>
      )}
    </Touchable>
  );
}
