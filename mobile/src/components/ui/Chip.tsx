import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { haptics } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconComponent;
  disabled?: boolean;
  accessibilityLabel?: string;
  /** `radio` for one choice of several, `checkbox` for a toggle. */
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  role = 'button',
  ...touchableProps
}: ChipProps) {
  const color = selected ? 'accent' : 'muted';
  const fill = selected ? 'border-highlight bg-accent-tint' : 'border-border bg-card';

  function selectChip() {
    haptics.select();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      accessibilityState={role === 'button' ? { selected } : undefined}
      onPress={selectChip}
      className={`min-h-11 max-w-full justify-center ${touchableProps.disabled ? 'opacity-50' : ''}`}
      {...touchableProps}
    >
      <View className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 ${fill}`}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant="captionStrong" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps extends PropsWithChildren {
  /** Wraps onto more lines. Otherwise the row scrolls, and runs over the screen margin. */
  wrap?: boolean;
}

export function ChipRow({ wrap = false, children }: ChipRowProps) {
  if (wrap) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}

interface ChipGroupProps<Value> {
  options: readonly { value: Value; label: string; icon?: IconComponent }[];
  value: Value;
  onChange: (value: Value) => void;
  wrap?: boolean;
}

export function ChipGroup<Value extends string | number | null>({
  options,
  value,
  onChange,
  wrap,
}: ChipGroupProps<Value>) {
  return (
    <ChipRow wrap={wrap}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
